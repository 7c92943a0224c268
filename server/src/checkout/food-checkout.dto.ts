import { z } from 'zod';
import { idSchema, poiIdSchema } from '../common/schemas.js';
import { purchaseSchema } from '../purchases/purchases.dto.js';

const MAX_UNITS_PER_ORDER = 10;
const MAX_UNITS_PER_ITEM = 6;

const cartLineSchema = z.object({
  menuItemId: idSchema.toLowerCase(),
  quantity: z.int().min(1).max(MAX_UNITS_PER_ITEM),
  unitPriceCents: z.int().describe('The price that the visitor saw'),
});

type CartLine = z.infer<typeof cartLineSchema>;

export function countUnits(lines: CartLine[], menuItemId?: string): number {
  return lines
    .filter((line) => menuItemId === undefined || line.menuItemId === menuItemId)
    .reduce((unitCount, { quantity }) => unitCount + quantity, 0);
}

export const foodCheckoutRequestSchema = z
  .object({
    standPoiId: poiIdSchema,
    lines: z
      .array(cartLineSchema)
      .min(1)
      .max(MAX_UNITS_PER_ORDER, { abort: true })
      .refine(
        (lines) => countUnits(lines) <= MAX_UNITS_PER_ORDER,
        `must total at most ${MAX_UNITS_PER_ORDER} units`,
      )
      .refine(
        (lines) => lines.every((line) => countUnits(lines, line.menuItemId) <= MAX_UNITS_PER_ITEM),
        `must total at most ${MAX_UNITS_PER_ITEM} units of one item`,
      ),
    expectedTotalCents: z.int().describe('The total with tax that the visitor saw'),
    isAgeConfirmed: z.boolean().default(false),
  })
  .meta({ id: 'FoodCheckoutRequest' });

export const foodCheckoutSchema = z
  .object({ purchase: purchaseSchema })
  .describe('Once the purchase is paid, an order exists with the id of the purchase')
  .meta({ id: 'FoodCheckout' });

export const staffCancellationSchema = z
  .object({ reason: z.enum(['id_check_failed', 'sold_out', 'visitor_request', 'other']) })
  .meta({ id: 'FoodOrderCancellation' });

export type FoodCheckoutRequest = z.infer<typeof foodCheckoutRequestSchema>;
export type FoodCheckoutResponse = z.infer<typeof foodCheckoutSchema>;
export type StaffCancellation = z.infer<typeof staffCancellationSchema>;
