import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACE, type Tone, useTheme } from './theme.ts';

interface Props {
  label: string;
  tone?: Tone | { fill: string; ink: string };
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { tones } = useTheme();
  const { fill, ink } = typeof tone === 'string' ? tones[tone] : tone;
  const pill = { backgroundColor: fill, borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: SPACE.xs };
  return (
    <Row gap="xs" style={[pill, { alignSelf: 'flex-start', maxWidth: '100%' }]}>
      {icon && <Icon name={icon} size={14} colour={ink} />}
      <Text variant="tag" colour={ink}>
        {label}
      </Text>
    </Row>
  );
}
