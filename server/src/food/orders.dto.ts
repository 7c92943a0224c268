import { z } from 'zod';
import { idSchema, poiIdSchema, timestampSchema } from '../common/schemas.js';
import { createStaffListSchema, staffListQuerySchema } from '../common/staff-list.js';
import { foodOrderStateEnum } from './orders.table.js';

const MAX_POSTGRES_INTEGER = 2_147_483_647;

const orderLineSchema = z
  .object({
    menuItemId: idSchema,
    name: z.string(),
    imageUrl: z.string().nullable(),
    quantity: z.int(),
    unitPriceCents: z.int(),
    ageRestricted: z.boolean(),
  })
  .meta({ id: 'FoodOrderLine' });

export const orderSchema = z
  .object({
    id: idSchema.describe('Also the id of its purchase'),
    number: z.int(),
    state: z.enum(foodOrderStateEnum.enumValues),
    pickupCode: z.string(),
    stand: z.object({ id: poiIdSchema, name: z.string(), level: z.int() }),
    lines: z.array(orderLineSchema),
    requiresId: z.boolean(),
    taxCents: z.int(),
    totalCents: z.int(),
    refund: z.object({ reason: z.string(), isSent: z.boolean() }).nullable(),
    placedAt: timestampSchema,
    estimatedReadyAt: timestampSchema,
    preparingAt: timestampSchema.nullable(),
    readyAt: timestampSchema.nullable(),
    collectedAt: timestampSchema.nullable(),
    cancelledAt: timestampSchema.nullable(),
  })
  .meta({ id: 'FoodOrder' });

export const orderListQuerySchema = z.object({
  cursor: z.coerce.number().int().min(1).max(MAX_POSTGRES_INTEGER).optional(),
});

export const orderListSchema = z
  .object({ items: z.array(orderSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'FoodOrderList' });

export const staffOrderQuerySchema = staffListQuerySchema.extend({
  standPoiId: poiIdSchema.optional(),
  status: z.enum(['active', 'finished']).optional(),
});

export const staffOrderListSchema = createStaffListSchema(orderSchema, 'StaffFoodOrderList');

const progressStateSchema = orderSchema.shape.state.exclude(['cancelled']);

export const orderMoveSchema = z
  .object({
    fromState: progressStateSchema.describe('The state that the staff member saw'),
    toState: progressStateSchema,
  })
  .meta({ id: 'FoodOrderMove' });

export type OrderResponse = z.infer<typeof orderSchema>;
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;
export type OrderListResponse = z.infer<typeof orderListSchema>;
export type StaffOrderQuery = z.infer<typeof staffOrderQuerySchema>;
export type OrderMove = z.infer<typeof orderMoveSchema>;
