import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas.js';

export const MAX_INBOX_LENGTH = 100;

const notificationSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    path: z.string().describe('The app route that a tap opens'),
    createdAt: timestampSchema,
    isRead: z.boolean(),
  })
  .meta({ id: 'Notification' });

export const notificationListSchema = z
  .object({ items: z.array(notificationSchema).describe(`The newest ${MAX_INBOX_LENGTH}`) })
  .meta({ id: 'NotificationList' });

export const markReadRequestSchema = z
  .object({ notificationIds: z.array(idSchema).min(1).max(MAX_INBOX_LENGTH) })
  .meta({ id: 'MarkReadRequest' });

export const pushTokenRequestSchema = z
  .object({ token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/) })
  .meta({ id: 'PushTokenRequest' });

export type NotificationListResponse = z.infer<typeof notificationListSchema>;
export type MarkReadRequest = z.infer<typeof markReadRequestSchema>;
export type PushTokenRequest = z.infer<typeof pushTokenRequestSchema>;
