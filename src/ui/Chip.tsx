import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Icon } from './icons';
import { Text } from './Text';
import { CORNER_RADIUS, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: Icon;
}

export function Chip({ label, icon: ChipIcon, style, ...props }: ChipProps): ReactElement {
  const colors = useColors();
  const isChecked = props['aria-checked'] === true;
  const foreground = isChecked ? 'onPrimary' : 'onSurface';
  const stateStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <Touchable {...props} style={[styles.chip, stateStyle, style]}>
      {ChipIcon && <ChipIcon color={colors[foreground]} size={18} />}
      <Text variant="compact" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipRow({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.row, style]} />;
}

interface ChoiceChipsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: string;
  getLabel(value: Value): string;
  onSelect(value: NoInfer<Value>): void;
  /** Each chip's testID is this prefix, a hyphen and its value. */
  testIDPrefix: string;
}

/** A radio group drawn as chips. */
export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={props.label}>
      {props.values.map((value) => (
        <Chip
          key={value}
          testID={`${props.testIDPrefix}-${value}`}
          role="radio"
          aria-checked={value === props.selectedValue}
          label={props.getLabel(value)}
          onPress={() => props.onSelect(value)}
          style={styles.choice}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 9,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  choice: { flexGrow: 1 },
  label: { flexShrink: 1, fontWeight: '400' },
});
