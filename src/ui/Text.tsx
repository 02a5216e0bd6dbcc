import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TEXT_STYLES, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color, isCentered, style, ...props }: Props): ReactElement {
  const colors = useColors();
  const defaultColor = variant === 'hint' ? 'onSurfaceVariant' : 'onSurface';
  return (
    <NativeText
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }): ReactElement {
  return <Text variant="label" role="heading" aria-level={level} {...props} />;
}
