import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const MODES = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  text: { background: undefined, foreground: 'primary' },
} as const;

interface Props extends TouchableProps {
  label: string;
  icon?: Icon;
  mode?: keyof typeof MODES;
  isBusy?: boolean;
}

/** Unlike Paper's button, its label wraps, which long Marathi labels and large text need. */
export function Button({
  label,
  icon: ButtonIcon,
  mode = 'filled',
  isBusy,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = MODES[mode];
  return (
    <Touchable
      {...props}
      style={[styles.button, background ? { backgroundColor: colors[background] } : styles.textButton, style]}
    >
      {isBusy ? (
        <Spinner color={foreground} />
      ) : (
        ButtonIcon && <ButtonIcon color={colors[foreground]} size={22} />
      )}
      <Text
        variant={mode === 'text' ? 'compact' : 'label'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderRadius: 24,
  },
  textButton: { paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
