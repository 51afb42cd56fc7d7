import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useTheme } from './theme.ts';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  muted?: boolean;
  colour?: string;
  centred?: boolean;
  /** Digits of one width, for prices and countdowns. */
  figures?: boolean;
}

export function Text({ variant = 'body', muted, colour, centred, figures, style, ...props }: Props): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        TYPE[variant],
        { color: colour ?? (muted ? theme.muted : theme.ink), flexShrink: 1 },
        centred && { textAlign: 'center' },
        figures && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
