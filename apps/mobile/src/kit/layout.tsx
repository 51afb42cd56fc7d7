import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from './theme.ts';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: ViewStyle['alignItems'];
}

export function Stack({ gap = 'lg', align, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap: SPACE[gap], alignItems: align }, style]} />;
}

interface RowProps extends StackProps {
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...props }: RowProps): ReactNode {
  const row: ViewStyle = {
    flexDirection: 'row',
    justifyContent: spread ? 'space-between' : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <Stack {...props} gap={gap} align={align} style={[row, style]} />;
}

/** Takes the room that its siblings leave. */
export function Grow({ gap = 'none', style, ...props }: StackProps): ReactNode {
  return <Stack {...props} gap={gap} style={[{ flex: 1, minWidth: 0 }, style]} />;
}
