import { z } from 'zod';
import { createPageSchema } from '../common/cursor.js';
import { createTextSchema } from '../common/schemas.js';
import { purchaseSchema } from '../purchases/purchases.dto.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../users/users.dto.js';

export const accountUpdateSchema = z
  .object({
    // The name appears in the subject of transfer emails, which is one line.
    displayName: createTextSchema(1, MAX_DISPLAY_NAME_LENGTH).refine(
      (name) => !/\p{Cc}/u.test(name),
      'must not contain control characters',
    ),
  })
  .meta({ id: 'AccountUpdate' });

export const purchasePageSchema = createPageSchema(purchaseSchema, 'PurchasePage');

export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
