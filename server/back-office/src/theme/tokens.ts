import { colors, type Tone, tones as appTones } from '../../../../src/constants/tokens';

export { colors, radii, shadows, type Tone } from '../../../../src/constants/tokens';

function resolveTone(tone: Tone): { text: string; tint: string } {
  return { text: colors[appTones[tone].text], tint: colors[appTones[tone].fill] };
}

/** The app's tones, with colour values in place of colour names. */
export const tones = {
  neutral: resolveTone('neutral'),
  brand: resolveTone('brand'),
  success: resolveTone('success'),
  warning: resolveTone('warning'),
  danger: resolveTone('danger'),
};
