import { useCallback, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { readDataUri } from '../../export/dataUri';
import { UserRoundIcon } from '../../ui/icons';
import { CORNER_RADIUS, useColors } from '../../ui/theme';
import { useHost } from './appContext';
import { useAsyncValue } from './useAsyncValue';

interface Props {
  /** `null`, or a missing file, shows a placeholder. */
  uri: string | null;
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** A picture from the photo store, in a 3:4 box unless `style` says otherwise. */
export function StoredImage({ uri, label, style }: Props): ReactElement {
  const colors = useColors();
  const { photos } = useHost();
  const { value: dataUri } = useAsyncValue(
    useCallback(async () => uri && readDataUri(photos, uri), [photos, uri]),
  );
  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceVariant }, style]}>
      {dataUri === null && <UserRoundIcon color={colors.outline} size="50%" strokeWidth={1.2} />}
      {typeof dataUri === 'string' && (
        <Image
          testID="stored-image"
          accessibilityLabel={label}
          source={{ uri: dataUri }}
          resizeMode="contain"
          // Android otherwise decodes a `data:` URI at full size, 4 MB for each card.
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
  },
});
