import type { RaThemeOptions } from 'react-admin';
import { componentStyles } from './componentStyles';
import { colors, radii, tones } from './tokens';

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: number,
): Record<string, string | number> {
  return { fontSize, lineHeight: `${lineHeight}px`, fontWeight };
}

export const theme: RaThemeOptions = {
  palette: {
    primary: { main: colors.brand, dark: colors.brandPressed },
    secondary: { main: colors.brand },
    success: { main: tones.success.text },
    warning: { main: tones.warning.text },
    error: { main: tones.danger.text },
    background: { default: colors.canvas, paper: colors.card },
    text: { primary: colors.primary, secondary: colors.secondary },
    divider: colors.divider,
  },
  shape: { borderRadius: radii.input },
  typography: {
    fontFamily: "'Google Sans', system-ui, sans-serif",
    h1: createTextStyle(26, 32, 700),
    h2: createTextStyle(19, 24, 700),
    h3: createTextStyle(17, 22, 700),
    h6: createTextStyle(19, 24, 700),
    subtitle1: createTextStyle(15, 21, 600),
    subtitle2: createTextStyle(13, 18, 500),
    body1: createTextStyle(15, 21, 400),
    body2: createTextStyle(14, 20, 400),
    caption: createTextStyle(12, 16, 400),
    overline: { ...createTextStyle(11, 14, 700), letterSpacing: 1.2, color: colors.tertiary },
    button: { ...createTextStyle(15, 21, 600), textTransform: 'none' },
  },
  components: componentStyles,
};
