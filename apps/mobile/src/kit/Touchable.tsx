import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** Everything that can be tapped, so that all of it answers a press in the same way. */
export function Touchable({ style, role = 'button', ...props }: Props): ReactNode {
  return <Pressable {...props} role={role} style={({ pressed }) => [style, pressed && { opacity: 0.7 }]} />;
}
