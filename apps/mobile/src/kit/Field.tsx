import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { RevealContext } from './Scroll.tsx';
import { Text } from './Text.tsx';
import { makeStyles, RADIUS, SIZE, SPACE, useTheme } from './theme.ts';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  revealKey?: number;
}

/** The label, hint and error around any input. */
export function Field({ label, hint, error, revealKey, children }: FieldProps & { children: ReactNode }): ReactNode {
  const { tones } = useTheme();
  const reveal = useContext(RevealContext);
  const frame = useRef<ViewInstance>(null);
  useEffect(() => {
    if (revealKey !== undefined && frame.current) reveal(frame.current);
  }, [revealKey, reveal]);

  return (
    <View ref={frame} collapsable={false} style={{ gap: 6 }}>
      <Text variant="label">{label}</Text>
      {children}
      {error === undefined ? (
        hint !== undefined && (
          <Text variant="small" muted>
            {hint}
          </Text>
        )
      ) : (
        <Row role="alert" aria-label={label} gap="xs" align="flex-start">
          <Icon name="alert" size={18} colour={tones.bad.ink} />
          <Text variant="small" colour={tones.bad.ink}>
            {error}
          </Text>
        </Row>
      )}
    </View>
  );
}

export const useBoxStyles = makeStyles((theme) => ({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  focused: { borderColor: theme.primary, boxShadow: `0 0 0 1px ${theme.primary}` },
  invalid: { borderColor: theme.tones.bad.ink, boxShadow: `0 0 0 1px ${theme.tones.bad.ink}` },
}));
