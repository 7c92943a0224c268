import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// NativeWind ignores className under Jest. Importing this module compiles the app's stylesheet
// for the preset's platform and applies it, as Metro does for a phone.

const css = execFileSync('npx', ['tailwindcss', '--input', 'src/global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});
