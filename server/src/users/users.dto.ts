import { z } from 'zod';
import { idSchema } from '../common/schemas.js';
import { staffRoleEnum } from './users.table.js';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    staffRoles: z.array(z.enum(staffRoleEnum.enumValues)),
    staffStandPoiId: z.string().nullable(),
  })
  .meta({ id: 'User' });
