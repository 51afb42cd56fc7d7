import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';

const BERRY = '#8E3A99';
const BERRY_LIGHT = '#C58ACF';
const LEAF = 'M0 0C0-9 7-15 17-15C17-6 10 0 0 0Z';

/** Three berries under a leaf, and the name. Drawn for the hero colour. */
export function Logo({ size = 32 }: { size?: number }): ReactNode {
  const theme = useTheme();
  return (
    <Row role="img" aria-label="Horti" gap="xs">
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={LEAF} transform="translate(23 16)" fill={theme.lime} />
        <Circle cx={14.5} cy={24} r={8.5} fill={theme.onHero} />
        <Circle cx={33.5} cy={26} r={8.5} fill={BERRY_LIGHT} />
        <Circle cx={22.5} cy={39.5} r={7.5} fill={theme.lime} />
      </Svg>
      <Text variant="title" colour={theme.onHero} style={{ fontSize: size * 0.82, lineHeight: size * 1.1 }}>
        Horti
      </Text>
    </Row>
  );
}

export type ArtName = 'crate' | 'harvest' | 'paper' | 'spilled';

export function Art({ name, width = 176 }: { name: ArtName; width?: number }): ReactNode {
  const theme = useTheme();
  const fruit = (x: number, y: number, radius: number, fill: string, hasLeaf = false): ReactNode => (
    <G transform={`translate(${x} ${y})`}>
      {hasLeaf && <Path d={LEAF} transform={`translate(0 ${2 - radius})`} fill="#6FA815" />}
      <Circle r={radius} fill={fill} />
      <Circle cx={-radius / 3} cy={-radius / 3} r={radius / 5} fill="#FFFFFF" opacity={0.45} />
    </G>
  );
  const crate = (
    <G>
      <Rect x={48} y={76} width={9} height={46} rx={3} fill={theme.heroDeep} />
      <Rect x={119} y={76} width={9} height={46} rx={3} fill={theme.heroDeep} />
      <Rect x={40} y={72} width={96} height={22} rx={7} fill={BERRY} />
      <Rect x={43} y={98} width={90} height={20} rx={7} fill={BERRY} />
      <Rect x={76} y={79} width={24} height={7} rx={3.5} fill={theme.heroDeep} />
    </G>
  );
  const pictures: Record<ArtName, ReactNode> = {
    crate: (
      <G>
        <Path d={LEAF} transform="translate(84 54) rotate(-12) scale(1.4)" fill={theme.lime} stroke="#6FA815" />
        {crate}
      </G>
    ),
    harvest: (
      <G>
        {fruit(88, 44, 17, theme.lime, true)}
        {fruit(62, 63, 17, '#FFD45E')}
        {fruit(114, 63, 17, '#FF8A66')}
        {fruit(88, 68, 16, BERRY_LIGHT)}
        {crate}
      </G>
    ),
    paper: (
      <G>
        <Rect x={54} y={24} width={68} height={92} rx={12} fill={BERRY} />
        <Rect x={66} y={42} width={44} height={7} rx={3.5} fill="#FFFFFF" />
        <Rect x={66} y={58} width={32} height={7} rx={3.5} fill={BERRY_LIGHT} />
        <Rect x={66} y={74} width={38} height={7} rx={3.5} fill={BERRY_LIGHT} />
        {fruit(122, 104, 18, theme.lime, true)}
      </G>
    ),
    spilled: (
      <G>
        <G transform="rotate(-16 60 120) translate(-8 -2)">{crate}</G>
        {fruit(128, 110, 12, theme.lime, true)}
        {fruit(154, 114, 8, '#FF8A66')}
      </G>
    ),
  };

  return (
    <Svg aria-hidden width={width} height={(width * 136) / 176} viewBox="0 0 176 136">
      <Circle cx={88} cy={68} r={64} fill={theme.tones.brand.fill} />
      <Ellipse cx={88} cy={123} rx={66} ry={5} fill={theme.heroDeep} opacity={0.14} />
      {pictures[name]}
    </Svg>
  );
}
