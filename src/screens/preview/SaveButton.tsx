import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Localized } from '../../i18n/language';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, MAX_BAR_FONT_SCALE, useColors } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { useTranslate } from '../../ui/translation';

interface Props extends TouchableProps {
  label: Localized;
  /** What the format is for. */
  hint: Localized;
  isBusy: boolean;
}

export function SaveButton({ label, hint, isBusy, ...props }: Props): ReactElement {
  const translate = useTranslate();
  const background = { backgroundColor: useColors().primaryContainer };
  const textProps = {
    color: 'onPrimaryContainer',
    isCentered: true,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <Touchable {...props} style={[styles.button, background]}>
      <Text {...textProps} variant="compact">
        {translate(label)}
      </Text>
      <Text {...textProps} variant="caption">
        {translate(hint)}
      </Text>
      {isBusy && (
        <View style={[StyleSheet.absoluteFill, styles.busy, background]}>
          <Spinner />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', paddingVertical: 4, borderRadius: CORNER_RADIUS },
  busy: { justifyContent: 'center' },
});
