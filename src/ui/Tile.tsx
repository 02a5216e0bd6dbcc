import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '../i18n/messages/common';
import { CheckIcon } from './icons';
import { Text } from './Text';
import { CORNER_RADIUS, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useTranslate } from './translation';

interface Props extends TouchableProps {
  label: string;
  hint?: string;
  isSelected: boolean;
  /** The picture. */
  children: ReactNode;
}

/** A picture to choose, with its name and a tick when chosen. */
export function Tile({ label, hint, isSelected, children, style, ...props }: Props): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const stateStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
    : { borderColor: colors.outlineVariant };
  const accessibleName = [label, hint, isSelected && translate(COMMON.selected)].filter(Boolean).join(' ');
  return (
    <Touchable {...props} aria-label={accessibleName} style={[styles.tile, stateStyle, style]}>
      {children}
      <View style={styles.caption}>
        <Text variant="hint" color="onSurface" isCentered>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="onSurfaceVariant" isCentered>
            {hint}
          </Text>
        )}
      </View>
      {isSelected && (
        <View style={[styles.tick, { backgroundColor: colors.primary, borderColor: colors.onPrimary }]}>
          <CheckIcon color={colors.onPrimary} size={18} strokeWidth={3} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 4, padding: 4, borderWidth: 2, borderRadius: CORNER_RADIUS },
  caption: { alignSelf: 'stretch' },
  tick: { position: 'absolute', top: 2, right: 2, padding: 3, borderWidth: 2, borderRadius: 14 },
});
