import { z } from 'zod';
import { createTextSchema } from '../common/schemas.js';
import { createUncountedStaffListSchema, staffListQuerySchema } from '../common/staff-list.js';
import { purchaseSchema } from '../purchases/purchases.dto.js';
import { purchaseKindEnum, purchaseStateEnum } from '../purchases/purchases.table.js';
import { staffTicketSchema } from '../tickets/tickets.dto.js';

const staffPurchaseSummarySchema = purchaseSchema
  .omit({ checkoutUrl: true, expiresAt: true })
  .extend({
    buyerEmail: z.string().nullable().describe('Null after account deletion'),
    paymentRef: z.string().nullable(),
    isSettled: z.boolean().describe('False until the gateway confirms the payment or its refund'),
  })
  .meta({ id: 'StaffPurchaseSummary' });

export const staffPurchaseSchema = staffPurchaseSummarySchema
  .extend({ tickets: z.array(staffTicketSchema) })
  .meta({ id: 'StaffPurchase' });

export const staffPurchaseListSchema = createUncountedStaffListSchema(
  staffPurchaseSummarySchema,
  'StaffPurchaseList',
);

export const staffPurchaseQuerySchema = staffListQuerySchema.extend({
  kind: z.enum(purchaseKindEnum.enumValues).optional(),
  state: z.enum(purchaseStateEnum.enumValues).optional(),
});

export const refundRequestSchema = z
  .object({ reason: createTextSchema(1, 200).describe('Shown to the buyer') })
  .meta({ id: 'RefundRequest' });

export type StaffPurchaseSummary = z.infer<typeof staffPurchaseSummarySchema>;
export type StaffPurchase = z.infer<typeof staffPurchaseSchema>;
export type StaffPurchaseQuery = z.infer<typeof staffPurchaseQuerySchema>;
export type RefundRequest = z.infer<typeof refundRequestSchema>;
