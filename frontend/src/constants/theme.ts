import type { TextStyle } from 'react-native';

export const colors = {
  screen: '#1A1A1A',
  card: '#252525',
  raised: '#2D2D2D',
  border: '#303030',
  divider: '#3A3A3A',
  outline: '#7A7A7A',
  skeleton: '#3A3A3A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  accent: '#FF6200',
  text: '#FFFFFF',
  textSecondary: '#B0B0B0',
  placeholder: '#969696',
  onFill: '#1A1A1A',
} as const;

/** Each meaning as a solid fill, a tint behind content, and a text colour that is readable on that tint. */
export const tones = {
  neutral: { fill: colors.textSecondary, tint: colors.raised, text: colors.textSecondary },
  accent: { fill: colors.accent, tint: 'rgba(255, 98, 0, 0.18)', text: '#FFD4B3' },
  good: { fill: '#4CAF50', tint: 'rgba(76, 175, 80, 0.15)', text: '#81C784' },
  caution: { fill: '#FFC107', tint: 'rgba(255, 193, 7, 0.15)', text: '#FFC107' },
  danger: { fill: '#F44336', tint: 'rgba(244, 67, 54, 0.15)', text: '#FF7B72' },
  info: { fill: '#2196F3', tint: 'rgba(33, 150, 243, 0.15)', text: '#64B5F6' },
} as const;
export type Tone = keyof typeof tones;

export const inks = {
  main: colors.text,
  secondary: colors.textSecondary,
  onFill: colors.onFill,
  /** The orange of links and active icons. */
  brand: colors.accent,
  neutral: tones.neutral.text,
  accent: tones.accent.text,
  good: tones.good.text,
  caution: tones.caution.text,
  danger: tones.danger.text,
  info: tones.info.text,
} as const;
export type Ink = keyof typeof inks;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 15 },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '700', letterSpacing: 0.6, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof spacing;

export const corners = { small: 6, control: 10, card: 12, large: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touch: 44, control: 48, large: 56, column: 640, wideColumn: 1120, tabBar: 64 } as const;

export const shadows = { card: '0 2px 6px rgba(0, 0, 0, 0.35)', floating: '0 5px 12px rgba(0, 0, 0, 0.55)' } as const;
