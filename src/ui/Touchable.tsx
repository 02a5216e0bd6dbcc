import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TARGET_SIZE } from './theme';

export interface TouchableProps extends Pick<
  PressableProps,
  'role' | 'testID' | 'aria-label' | 'aria-checked' | 'aria-selected' | 'aria-expanded'
> {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: at least 48 dp, with a role and press feedback. */
export function Touchable({
  children,
  style,
  role = 'button',
  onPress,
  ...props
}: TouchableProps & { children: ReactNode }): ReactElement {
  // A browser presses only buttons on Space; radios, checkboxes and tabs are expected to do the same.
  const keyboardProps = role !== 'button' && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }): void {
      if (event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <TouchableRipple
      {...props}
      {...keyboardProps}
      role={role}
      onPress={() => onPress()}
      borderless
      style={[styles.target, style, props.disabled && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  disabled: { opacity: 0.5 },
});
