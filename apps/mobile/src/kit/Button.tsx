import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './Icon.tsx';
import { Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { makeStyles, RADIUS, SIZE, SPACE, useTheme } from './theme.ts';

interface Props {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'accent' | 'soft' | 'plain' | 'danger';
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  /** Disables the button and says why. */
  blocker?: string;
}

export function Button({ label, onPress, kind = 'primary', icon, compact, busy, blocker }: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const looks = {
    primary: { fill: theme.primary, ink: theme.onPrimary },
    accent: { fill: theme.lime, ink: theme.onLime },
    soft: theme.tones.brand,
    plain: { fill: 'transparent', ink: theme.link },
    danger: theme.tones.bad,
  };
  const { fill, ink } = blocker ? theme.tones.neutral : looks[kind];

  return (
    <Stack gap="sm">
      <Touchable
        aria-label={label}
        aria-busy={busy}
        accessibilityHint={blocker}
        disabled={busy || blocker !== undefined}
        onPress={() => onPress()}
        style={[styles.button, compact && styles.compact, { backgroundColor: fill }]}
      >
        {busy ? <ActivityIndicator color={ink} /> : icon && <Icon name={blocker ? 'lock' : icon} colour={ink} />}
        <Text variant="label" colour={ink} centred>
          {label}
        </Text>
      </Touchable>
      {blocker !== undefined && (
        <Text variant="small" muted centred>
          {blocker}
        </Text>
      )}
    </Stack>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** For a button that lies on a photo. */
  raised?: boolean;
  colour?: string;
}

export function IconButton({ icon, label, onPress, raised, colour }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.round, raised && styles.raised]}>
      <Icon name={icon} size={22} colour={colour} />
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  button: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  compact: { minHeight: SIZE.touch, paddingHorizontal: SPACE.lg },
  round: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: theme.surface, boxShadow: theme.shadow },
}));
