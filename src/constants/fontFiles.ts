import { fonts } from './tokens';

export const FONT_FILES: Record<string, number> = {
  [fonts.regular]: require('../../assets/fonts/GoogleSans-Regular.ttf'),
  [fonts.medium]: require('../../assets/fonts/GoogleSans-Medium.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/GoogleSans-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/GoogleSans-Bold.ttf'),
};
