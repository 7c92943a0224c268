export const colors = {
  brand: '#2563EB',
  brandPressed: '#1D4ED8',
  brandTint: '#EFF6FF',
  brandTintBorder: '#DBEAFE',
  canvas: '#F7F8FA',
  card: '#FFFFFF',
  mutedFill: '#F4F6F8',
  divider: '#ECEFF3',
  strongBorder: '#CBD5E1',
  textPrimary: '#0F172A',
  textSecondary: '#475569',
  textTertiary: '#617088',
};

/** Text on tint, each with a contrast of at least 4.5. */
export const tones = {
  neutral: { text: colors.textSecondary, tint: colors.mutedFill },
  brand: { text: colors.brandPressed, tint: colors.brandTint },
  success: { text: '#15803D', tint: '#DCFCE7' },
  warning: { text: '#B45309', tint: '#FEF3C7' },
  danger: { text: '#B91C1C', tint: '#FEE2E2' },
};

export type Tone = keyof typeof tones;
