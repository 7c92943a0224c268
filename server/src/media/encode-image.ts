import sharp from 'sharp';
import { ProblemException } from '../http/problem.js';
import { hasFileType, type UploadedContent } from './upload.js';

/** Bounds the memory of a decode: a small file can declare billions of pixels. */
const MAX_INPUT_MEGAPIXELS = 50;
const MAX_OUTPUT_EDGE_PIXELS = 2048;
const IMAGE_TYPE_PATTERN = /^image\/(jpeg|png|webp)$/;

interface EncodedMedia {
  contentType: string;
  content: Buffer;
}

/** Re-encodes as WebP, with the EXIF orientation applied and all metadata (GPS tags) dropped. */
export async function encodeImage(file: UploadedContent): Promise<EncodedMedia> {
  // Checked before sharp sees the bytes, because it would also parse SVG, TIFF and others.
  if (!(await hasFileType(file, IMAGE_TYPE_PATTERN))) throw createInvalidImageProblem();
  try {
    const content = await sharp(file.buffer, {
      autoOrient: true,
      limitInputPixels: MAX_INPUT_MEGAPIXELS * 1_000_000,
    })
      .resize(MAX_OUTPUT_EDGE_PIXELS, MAX_OUTPUT_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .webp()
      .toBuffer();
    return { contentType: 'image/webp', content };
  } catch {
    throw createInvalidImageProblem();
  }
}

function createInvalidImageProblem(): ProblemException {
  return new ProblemException(
    400,
    'invalid_image',
    `The picture must be an undamaged JPEG, PNG or WebP file of at most ${MAX_INPUT_MEGAPIXELS} megapixels.`,
  );
}
