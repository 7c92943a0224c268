import type { Config } from 'tailwindcss';
import { colors, radii } from './src/constants/tokens';

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  // nativewind/preset ships an empty declaration file, so an import statement does not compile.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
