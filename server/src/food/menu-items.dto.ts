import { z } from 'zod';
import { createTextSchema, idSchema, poiIdSchema } from '../common/schemas.js';
import { createStaffListSchema, staffListQuerySchema } from '../common/staff-list.js';
import { allergenSchema } from './stands.dto.js';

const MAX_PRICE_CENTS = 500_000;

export const menuItemInputSchema = z
  .object({
    standPoiId: poiIdSchema,
    name: createTextSchema(1, 80),
    description: createTextSchema(0, 200).default(''),
    category: createTextSchema(1, 40),
    imageId: idSchema.nullable().default(null),
    priceCents: z
      .int()
      .min(1, 'must be at least $0.01')
      .max(MAX_PRICE_CENTS, 'must be at most $5,000'),
    available: z.boolean(),
    ageRestricted: z.boolean(),
    allergens: z.array(allergenSchema).max(allergenSchema.options.length),
    sortOrder: z.int().min(0).max(10_000).default(0),
  })
  .meta({ id: 'MenuItemInput' });

export const availabilityInputSchema = z
  .object({ available: z.boolean() })
  .meta({ id: 'MenuItemAvailabilityInput' });

export const staffMenuItemSchema = menuItemInputSchema
  .extend({ id: idSchema })
  .meta({ id: 'StaffMenuItem' });

export const staffMenuItemListSchema = createStaffListSchema(
  staffMenuItemSchema,
  'StaffMenuItemList',
);

export const menuItemQuerySchema = staffListQuerySchema.extend({
  standPoiId: poiIdSchema.optional(),
});

export type MenuItemInput = z.infer<typeof menuItemInputSchema>;
export type AvailabilityInput = z.infer<typeof availabilityInputSchema>;
export type MenuItemQuery = z.infer<typeof menuItemQuerySchema>;
