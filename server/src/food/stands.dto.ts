import { z } from 'zod';
import { idSchema, poiIdSchema } from '../common/schemas.js';
import { createStaffListSchema } from '../common/staff-list.js';
import { allergenEnum } from './stands.table.js';

const MAX_WAIT_MINUTES = 120;

export const allergenSchema = z.enum(allergenEnum.enumValues).meta({ id: 'Allergen' });

export const standSchema = z
  .object({
    id: poiIdSchema.describe('The id of the concession POI'),
    name: z.string(),
    level: z.int(),
    imageUrl: z.string().nullable(),
    open: z.boolean(),
    waitMinutes: z.int(),
  })
  .meta({ id: 'Stand' });

export const standListSchema = z.object({ items: z.array(standSchema) }).meta({ id: 'StandList' });

const menuItemSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    description: z.string(),
    category: z.string(),
    imageUrl: z.string().nullable(),
    priceCents: z.int(),
    available: z.boolean(),
    ageRestricted: z.boolean(),
    allergens: z.array(allergenSchema),
  })
  .meta({ id: 'MenuItem' });

export const menuSchema = z
  .object({
    stand: standSchema,
    items: z.array(menuItemSchema),
    taxRateBasisPoints: z.number(),
    alcoholMinimumAge: z.int(),
  })
  .meta({ id: 'Menu' });

export const staffStandListSchema = createStaffListSchema(standSchema, 'StaffStandList');

/** A field that is left out keeps its value, so two tablets do not overwrite each other. */
export const standInputSchema = z
  .object({
    open: z.boolean().optional(),
    waitMinutes: z.int().min(0).max(MAX_WAIT_MINUTES).optional(),
  })
  .meta({ id: 'StandInput' });

export type StandResponse = z.infer<typeof standSchema>;
export type StandListResponse = z.infer<typeof standListSchema>;
export type MenuResponse = z.infer<typeof menuSchema>;
export type StandInput = z.infer<typeof standInputSchema>;
