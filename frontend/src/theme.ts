import type { TextStyle } from 'react-native';

export const colors = {
  brand: '#7C3AED',
  brandDeep: '#6C2BD9',
  onBrand: '#FFFFFF',
  page: '#FAFAFA',
  surface: '#FFFFFF',
  inset: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#C7CBD4',
  text: '#1A1A2E',
  secondary: '#6B7280',
  scrim: '#1A1A2E80',
  clear: 'transparent',
} as const;

/** `fill` is for shapes; `text` is the shade that reads on white and on `tint`; `pale` is a fill not yet reached. */
export const tones = {
  brand: { fill: colors.brand, text: colors.brandDeep, tint: '#F2EBFD', pale: '#DCCBFA' },
  green: { fill: '#10B981', text: '#047857', tint: '#E7F8F2', pale: '#C3EDDF' },
  amber: { fill: '#F59E0B', text: '#B45309', tint: '#FEF5E7', pale: '#FCE6C2' },
  red: { fill: '#EF4444', text: '#B91C1C', tint: '#FDECEC', pale: '#FBD0D0' },
  blue: { fill: '#3B82F6', text: '#1D4ED8', tint: '#EBF2FE', pale: '#CEE0FD' },
  grey: { fill: '#9CA3AF', text: '#4B5563', tint: colors.inset, pale: colors.hairline },
} as const;
export type Tone = keyof typeof tones;

/** The colours of words and icons. */
export const inks = {
  text: colors.text,
  secondary: colors.secondary,
  onBrand: colors.onBrand,
  ...(Object.fromEntries(Object.entries(tones).map(([tone, { text }]) => [tone, text])) as Record<Tone, string>),
};
export type Ink = keyof typeof inks;

/** The system font as react-native-web names it, for the few plain elements of the web build. */
export const webFont = "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

const figures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  hero: { fontSize: 36, lineHeight: 42, fontWeight: '700', ...figures },
  statistic: { fontSize: 28, lineHeight: 34, fontWeight: '800', ...figures },
  title: { fontSize: 22, lineHeight: 27, fontWeight: '800' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700', ...figures },
  cardTitle: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  // Under 16, Safari zooms the page when a field takes focus.
  input: { fontSize: 16 },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '700', ...figures },
  body: { fontSize: 14, lineHeight: 20, ...figures },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', ...figures },
  caption: { fontSize: 12, lineHeight: 16, ...figures },
} satisfies Record<string, TextStyle>;

export const spacing = { tight: 4, small: 8, gap: 12, gutter: 16, large: 24 } as const;
export const radii = { badge: 8, card: 12, hero: 16, round: 20 } as const;
export const sizes = {
  target: 44,
  control: 48,
  content: 800,
  form: 480,
  desk: 1024,
  table: 1200,
} as const;
export const opacities = { pressed: 0.7, disabled: 0.45 } as const;
export const pulse = { faintest: 0.4, fadeMs: 700 } as const;
