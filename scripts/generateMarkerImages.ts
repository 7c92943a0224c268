// Writes the marker images that both map renderers use, and the module that lists them.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

import {
  CLOSED_MARKER_COLOR,
  MARKER_DIAMETERS,
  MARKER_IMAGE_MARGIN,
  MARKER_STYLES,
} from '../src/constants/mapStyle';

const OUTPUT_DIRECTORY = 'assets/markers';
const MODULE_PATH = 'src/constants/markerImages.generated.ts';
// Google's map takes a marker's size from its file, so Metro picks that one by screen density. A
// view sets its own size, so it always gets the full resolution.
const SCALE_BY_SUFFIX = { '': 1, '@3x': 3, '-full': 3 };
const ICON_FRACTION = 0.54;
const LUCIDE_ICON_SIZE = 24;

function createDiscSvg(diameter: number, ringWidth: number, color: string, icon = ''): string {
  const size = diameter + 2 * MARKER_IMAGE_MARGIN;
  const radius = diameter / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
    <filter id="blur" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="1.1"/></filter>
    <circle cy="1" r="${radius}" fill="#0F172A" opacity="0.28" filter="url(#blur)"/>
    <circle r="${radius}" fill="#FFFFFF"/>
    <circle r="${radius - ringWidth}" fill="${color}"/>${icon}
  </svg>`;
}

function createIconSvg(diameter: number, color: string, iconName: string): string {
  const scale = (diameter * ICON_FRACTION) / LUCIDE_ICON_SIZE;
  const icon = readFileSync(require.resolve(`lucide-static/icons/${iconName}.svg`), 'utf8');
  const transform = `scale(${scale}) translate(${-LUCIDE_ICON_SIZE / 2} ${-LUCIDE_ICON_SIZE / 2})`;
  const group = `<g color="#FFFFFF" transform="${transform}">${icon}</g>`;
  return createDiscSvg(diameter, diameter / 15, color, group);
}

function createSvgByName(): Record<string, string> {
  const { dot, regular, large, position } = MARKER_DIAMETERS;
  const svgByName: Record<string, string> = {
    position: createDiscSvg(position, 3.5, MARKER_STYLES.point.color),
  };
  for (const [kind, { icon, color }] of Object.entries(MARKER_STYLES)) {
    for (const [state, fill] of Object.entries({ open: color, closed: CLOSED_MARKER_COLOR })) {
      svgByName[`${kind}-dot-${state}`] = createDiscSvg(dot, 1.5, fill);
      svgByName[`${kind}-regular-${state}`] = createIconSvg(regular, fill, icon);
      svgByName[`${kind}-large-${state}`] = createIconSvg(large, fill, icon);
    }
  }
  return svgByName;
}

async function writeMarkerImages(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);
  const entries: string[] = [];
  for (const [name, svg] of Object.entries(createSvgByName())) {
    for (const [suffix, scale] of Object.entries(SCALE_BY_SUFFIX)) {
      const image = sharp(Buffer.from(svg), { density: 72 * scale });
      await image.png({ palette: true }).toFile(`${OUTPUT_DIRECTORY}/${name}${suffix}.png`);
    }
    const requireCall = (suffix: string): string =>
      `require<number>('../../${OUTPUT_DIRECTORY}/${name}${suffix}.png')`;
    entries.push(`  '${name}': { byDensity: ${requireCall('')}, full: ${requireCall('-full')} },`);
  }
  const header = '// Written by `npm run generate:markers`.';
  writeFileSync(
    MODULE_PATH,
    `${header}\nexport const MARKER_IMAGES = {\n${entries.join('\n')}\n};\n`,
  );
}

void writeMarkerImages();
