import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronDownIcon, ChevronUpIcon } from './icons';
import { Text } from './Text';
import { GUTTER, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  hint?: string;
  isExpanded: boolean;
}

/** The bar that opens and closes the content below it. */
export function Expander({ label, hint, isExpanded, ...props }: Props): ReactElement {
  const colors = useColors();
  const Chevron = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <Touchable
      {...props}
      aria-expanded={isExpanded}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant }]}
    >
      <View style={styles.texts}>
        <Text variant="label" color="primary">
          {label}
        </Text>
        {hint !== undefined && <Text variant="hint">{hint}</Text>}
      </View>
      <Chevron color={colors.primary} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
  texts: { flex: 1 },
});
