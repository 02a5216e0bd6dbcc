import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { Text } from './Text';
import { CORNER_RADIUS, MAX_BAR_FONT_SCALE, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: Icon;
  label: string;
  /** What the action applies to, for screen readers. */
  subject?: string;
  color?: ColorName;
}

/** An icon with its word underneath. */
export function IconAction({
  icon: ActionIcon,
  label,
  subject,
  color = 'onSurfaceVariant',
  ...props
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={subject ? `${label}: ${subject}` : label} {...props} style={styles.action}>
      <ActionIcon color={colors[color]} size={22} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingTop: 4,
    borderRadius: CORNER_RADIUS,
  },
});
