import { z } from 'zod';
import { idSchema } from '../common/schemas.js';
import { createStaffListSchema, staffListQuerySchema } from '../common/staff-list.js';
import { nameSchema, POI_TYPES, storySchema, tourOrderSchema } from './import/venue-file.schema.js';
import { pathTypeEnum } from './venue.table.js';

export const staffPoiSchema = z
  .object({
    id: z.string(),
    type: z.enum(POI_TYPES),
    name: z.string(),
    level: z.int(),
    open: z.boolean(),
    full: z.boolean(),
  })
  .meta({ id: 'StaffPoi' });
export const staffPoiListSchema = createStaffListSchema(staffPoiSchema, 'StaffPoiList');
export const staffPoiQuerySchema = staffListQuerySchema.extend({
  type: z.enum(POI_TYPES).optional(),
  open: z.stringbool().optional(),
});
export const staffPoiUpdateSchema = z
  .object({ open: z.boolean(), full: z.boolean().optional().describe('Parking lots only') })
  .meta({ id: 'StaffPoiUpdate' });

export const staffPathSchema = z
  .object({
    id: z.string(),
    type: z.enum(pathTypeEnum.enumValues),
    name: z.string(),
    levels: z.array(z.int()),
    accessible: z.boolean(),
    open: z.boolean(),
  })
  .meta({ id: 'StaffPath' });
export const staffPathListSchema = createStaffListSchema(staffPathSchema, 'StaffPathList');
export const staffPathQuerySchema = staffListQuerySchema.extend({
  type: z.enum(pathTypeEnum.enumValues).optional(),
  open: z.stringbool().optional(),
});
export const staffPathUpdateSchema = z
  .object({ open: z.boolean() })
  .meta({ id: 'StaffPathUpdate' });

export const staffLandmarkSchema = z
  .object({
    id: z.string().describe('The POI id'),
    order: z.int(),
    title: z.string(),
    story: z.string(),
    imageId: idSchema,
  })
  .meta({ id: 'StaffLandmark' });
export const staffLandmarkListSchema = createStaffListSchema(
  staffLandmarkSchema,
  'StaffLandmarkList',
);
export const staffLandmarkUpdateSchema = z
  .object({ order: tourOrderSchema, title: nameSchema, story: storySchema, imageId: idSchema })
  .meta({ id: 'StaffLandmarkUpdate' });

export type StaffPoiQuery = z.infer<typeof staffPoiQuerySchema>;
export type StaffPoiUpdate = z.infer<typeof staffPoiUpdateSchema>;
export type StaffPathQuery = z.infer<typeof staffPathQuerySchema>;
export type StaffPathUpdate = z.infer<typeof staffPathUpdateSchema>;
export type StaffLandmark = z.infer<typeof staffLandmarkSchema>;
export type StaffLandmarkUpdate = z.infer<typeof staffLandmarkUpdateSchema>;
