import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { type ImageStyle, type TextStyle, useColorScheme, useWindowDimensions, type ViewStyle } from 'react-native';

export const FONT_FILES = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold };
export const FONTS = { regular: 'Outfit_400Regular', medium: 'Outfit_500Medium', bold: 'Outfit_600SemiBold' } as const;

export const TYPE = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 10, md: 16, lg: 24, pill: 999 } as const;
export const SIZE = { touch: 48, control: 52, column: 680, page: 1180, wideFrom: 900 } as const;

const LIGHT = {
  isDark: false,
  ground: '#F7F6FB',
  surface: '#FFFFFF',
  sunken: '#ECE8F3',
  line: '#E2DDEA',
  outline: '#8F849B',
  ink: '#22102A',
  muted: '#665A70',
  primary: '#5B1A63',
  onPrimary: '#FFFFFF',
  link: '#6E1F78',
  bar: '#B97FC2',
  hero: '#5B1A63',
  heroDeep: '#3D0F44',
  onHero: '#FFFFFF',
  onHeroMuted: '#E6CDEB',
  lime: '#C8F135',
  onLime: '#22102A',
  alarm: '#D61F45',
  onAlarm: '#FFFFFF',
  scrim: 'rgba(21, 10, 25, 0.62)',
  shadow: '0 6px 24px rgba(61, 15, 68, 0.16)',
  tones: {
    neutral: { fill: '#ECE8F3', ink: '#4F4459' },
    brand: { fill: '#F1E3F4', ink: '#5B1A63' },
    good: { fill: '#E6F7C4', ink: '#2F5200' },
    warn: { fill: '#FFEFCC', ink: '#6E4400' },
    bad: { fill: '#FDE4E6', ink: '#A3152B' },
  },
  /** The same in both modes, since they also sit on photos. */
  grades: {
    A: { fill: '#C8F135', ink: '#22102A' },
    B: { fill: '#FFD45E', ink: '#22102A' },
    C: { fill: '#FFAD8A', ink: '#22102A' },
    other: { fill: '#DCD5E4', ink: '#22102A' },
  },
};

export type Theme = typeof LIGHT;
export type Tone = keyof Theme['tones'];

const DARK: Theme = {
  ...LIGHT,
  isDark: true,
  ground: '#150A19',
  surface: '#23132A',
  sunken: '#311C3A',
  line: '#3B2645',
  outline: '#8E7A99',
  ink: '#F6F0F8',
  muted: '#BBA9C4',
  primary: '#C8F135',
  onPrimary: '#22102A',
  link: '#E4B5EE',
  hero: '#3D1245',
  heroDeep: '#290B2F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 6px 24px rgba(0, 0, 0, 0.5)',
  tones: {
    neutral: { fill: '#311C3A', ink: '#D4C6DB' },
    brand: { fill: '#41204C', ink: '#EFCDF6' },
    good: { fill: '#28370C', ink: '#CFF07A' },
    warn: { fill: '#42300A', ink: '#FFD98A' },
    bad: { fill: '#4A1620', ink: '#FFB3BC' },
  },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

/** Whether there is room for a top bar and side-by-side panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIZE.wideFrom;
}

/** Builds a component's styles once for each mode, and returns the hook that picks between them. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const [light, dark] = [build(LIGHT), build(DARK)];
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}
