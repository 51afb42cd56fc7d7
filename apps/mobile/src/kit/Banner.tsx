import type { ReactNode } from 'react';
import { describeFailure, useLocale } from '../platform/index.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Grow, Row, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACE, type Tone, useTheme } from './theme.ts';

const ICONS: Record<Tone, IconName> = { neutral: 'info', brand: 'info', good: 'done', warn: 'warning', bad: 'alert' };

interface Props {
  tone: Tone;
  icon?: IconName;
  title?: string;
  body?: string;
  /** What to do about it. */
  children?: ReactNode;
}

export function Banner({ tone, icon = ICONS[tone], title, body, children }: Props): ReactNode {
  const { fill, ink } = useTheme().tones[tone];
  return (
    <Stack
      gap="md"
      role={tone === 'bad' ? 'alert' : 'status'}
      style={{ backgroundColor: fill, borderRadius: RADIUS.md, padding: SPACE.lg }}
    >
      <Row gap="md" align="flex-start">
        <Icon name={icon} colour={ink} />
        <Grow gap="xs">
          {title !== undefined && (
            <Text variant="label" colour={ink}>
              {title}
            </Text>
          )}
          {body !== undefined && (
            <Text variant="small" colour={ink}>
              {body}
            </Text>
          )}
        </Grow>
      </Row>
      {children}
    </Stack>
  );
}

/** Shows a form's or a write's failure, if it has one. */
export function FailureBanner({ failure }: { failure: Error | string | null | undefined }): ReactNode {
  const locale = useLocale();
  if (!failure) return null;
  return <Banner tone="bad" body={typeof failure === 'string' ? failure : describeFailure(failure, locale)} />;
}
