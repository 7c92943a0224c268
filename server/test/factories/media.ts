import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

export function createImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export function readSampleVideo(): Promise<Buffer> {
  return readFile(new URL('../../dev/seed/media/videos/barn-dawn.mp4', import.meta.url));
}
