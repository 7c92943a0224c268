import { z } from 'zod';
import { idSchema } from '../common/schemas.js';

export const uploadedMediaSchema = z
  .object({ id: idSchema, url: z.string().describe('Relative to the API address') })
  .meta({ id: 'UploadedMedia' });

export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;
