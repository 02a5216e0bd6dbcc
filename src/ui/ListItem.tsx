import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircleCheckIcon, CircleIcon, type Icon } from './icons';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { GUTTER, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: Icon;
  label: string;
  hint?: string;
  color?: ColorName;
  isBusy?: boolean;
}

export function ListItem({
  icon: ItemIcon,
  label,
  hint,
  color,
  isBusy,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable {...props} style={[styles.item, style]}>
      {isBusy ? <Spinner /> : <ItemIcon color={colors[color ?? 'primary']} size={24} />}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {hint !== undefined && <Text variant="hint">{hint}</Text>}
      </View>
    </Touchable>
  );
}

export function RadioItem({
  isSelected,
  ...props
}: Omit<Props, 'icon'> & { isSelected: boolean }): ReactElement {
  const colors = useColors();
  return (
    <ListItem
      {...props}
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? CircleCheckIcon : CircleIcon}
      style={isSelected && { backgroundColor: colors.primaryContainer }}
    />
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
