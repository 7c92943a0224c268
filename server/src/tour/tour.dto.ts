import { z } from 'zod';
import { timestampSchema } from '../common/schemas.js';

export const tourVisitChangeSchema = z
  .object({
    visited: z.boolean(),
    changedAt: timestampSchema.describe('When the visitor made the change. The latest one wins.'),
  })
  .meta({ id: 'TourVisitChange' });

const tourVisitSchema = z
  .object({ landmarkPoiId: z.string(), visited: z.boolean(), changedAt: timestampSchema })
  .meta({ id: 'TourVisit' });

export const tourVisitListSchema = z
  .object({ items: z.array(tourVisitSchema) })
  .meta({ id: 'TourVisitList' });

export type TourVisitChange = z.infer<typeof tourVisitChangeSchema>;
export type TourVisitListResponse = z.infer<typeof tourVisitListSchema>;
