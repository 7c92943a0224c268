export const colors = {
  brand: '#2563EB',
  brandPressed: '#1D4ED8',
  brandDeep: '#1E40AF',
  tint: '#EFF6FF',
  tintBorder: '#DBEAFE',
  selected: '#EFF4FF',
  canvas: '#F7F8FA',
  card: '#FFFFFF',
  muted: '#F4F6F8',
  divider: '#ECEFF3',
  borderStrong: '#CBD5E1',
  primary: '#0F172A',
  secondary: '#475569',
  tertiary: '#617088',
  inverse: '#FFFFFF',
  success: '#15803D',
  successTint: '#DCFCE7',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  accent: '#FBBF24',
  accentText: '#B45309',
  accentTint: '#FFFAEC',
} as const;

export type ColorName = keyof typeof colors;

export const radii = { input: 12, button: 14, card: 16, sheet: 20 } as const;

export const GUTTER = 20;

export const HEADER_HEIGHT = 52;

/** Clears the raised disc of the tab bar. */
export const SCROLL_BOTTOM_PADDING = 32;

export const shadows = {
  card: { boxShadow: '0 2px 12px rgba(15, 23, 42, 0.04)' },
  raised: { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 10px 24px rgba(15, 23, 42, 0.08)' },
  actionBar: { boxShadow: '0 -6px 24px rgba(15, 23, 42, 0.08)' },
} as const;

export const fonts = {
  regular: 'GoogleSans-Regular',
  medium: 'GoogleSans-Medium',
  semiBold: 'GoogleSans-SemiBold',
  bold: 'GoogleSans-Bold',
} as const;

export const textStyles = {
  display: { fontSize: 26, lineHeight: 32, fontFamily: fonts.bold },
  instruction: { fontSize: 22, lineHeight: 26, fontFamily: fonts.bold },
  title: { fontSize: 19, lineHeight: 24, fontFamily: fonts.bold },
  headline: { fontSize: 17, lineHeight: 22, fontFamily: fonts.bold },
  quote: { fontSize: 19, lineHeight: 27, fontFamily: fonts.medium },
  reading: { fontSize: 17, lineHeight: 27, fontFamily: fonts.regular },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fonts.regular },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontFamily: fonts.semiBold },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fonts.medium },
  labelStrong: { fontSize: 13, lineHeight: 18, fontFamily: fonts.semiBold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontFamily: fonts.bold,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

/** The text colour and the fill of each status. */
export const tones = {
  brand: { text: 'brandPressed', fill: 'tintBorder' },
  neutral: { text: 'secondary', fill: 'divider' },
  success: { text: 'success', fill: 'successTint' },
  warning: { text: 'warning', fill: 'warningTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
} as const;

export type Tone = keyof typeof tones;

export const FADE_DURATION_MS = 220;
