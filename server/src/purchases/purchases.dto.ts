import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas.js';
import { failureReasonEnum, purchaseKindEnum, purchaseStateEnum } from './purchases.table.js';

export const purchaseSchema = z
  .object({
    id: idSchema,
    kind: z.enum(purchaseKindEnum.enumValues),
    description: z.string(),
    state: z.enum(purchaseStateEnum.enumValues),
    totalCents: z.int(),
    taxCents: z.int(),
    currency: z.string(),
    failureReason: z.enum(failureReasonEnum.enumValues).nullable(),
    refundReason: z.string().nullable(),
    checkoutUrl: z.string().nullable(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Purchase' });

export type PurchaseResponse = z.infer<typeof purchaseSchema>;
