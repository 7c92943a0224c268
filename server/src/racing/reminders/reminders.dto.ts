import { z } from 'zod';
import { idSchema } from '../../common/schemas.js';
import { pushTokenRequestSchema } from '../../notifications/notifications.dto.js';

const MAX_ID_COUNT = 100;

export const remindersRequestSchema = z
  .object({
    pushToken: pushTokenRequestSchema.shape.token,
    raceIds: z.array(idSchema).max(MAX_ID_COUNT),
    horseIds: z.array(idSchema).max(MAX_ID_COUNT),
  })
  .meta({ id: 'RaceRemindersRequest' });

export type RemindersRequest = z.infer<typeof remindersRequestSchema>;
