import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon.tsx';
import { Grow, Row, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { makeStyles, RADIUS, SIZE, SPACE, useTheme } from './theme.ts';

export function Card({ children }: { children: ReactNode }): ReactNode {
  return <Stack style={useStyles().card}>{children}</Stack>;
}

export function Section({ title, note, children }: { title: string; note?: string; children?: ReactNode }): ReactNode {
  return (
    <Stack role="group" aria-label={title} style={useStyles().card}>
      <Stack gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {note !== undefined && (
          <Text variant="small" muted>
            {note}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

/** A row whose value is null is left out. */
export function Facts({ rows }: { rows: [label: string, value: string | null][] }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="md">
      {rows.map(
        ([label, value]) =>
          value !== null && (
            <Row key={label} gap="lg" align="flex-start" spread>
              <Text muted style={styles.factLabel}>
                {label}
              </Text>
              <Text variant="label" selectable style={styles.factValue}>
                {value}
              </Text>
            </Row>
          ),
      )}
    </Stack>
  );
}

export function LinkRow({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }): ReactNode {
  const { link } = useTheme();
  return (
    <Touchable role="link" onPress={() => onPress()} style={useStyles().linkRow}>
      <Icon name={icon} colour={link} />
      <Grow>
        <Text variant="label" colour={link}>
          {label}
        </Text>
      </Grow>
      <Icon name="forward" colour={link} />
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { backgroundColor: theme.surface, borderRadius: RADIUS.lg, padding: 20 },
  factLabel: { flexShrink: 0, maxWidth: '50%' },
  factValue: { textAlign: 'right' },
  linkRow: {
    minHeight: SIZE.touch,
    marginVertical: -SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
}));
