import { z } from 'zod';
import { createTextSchema, emailSchema, poiIdSchema } from '../common/schemas.js';
import { createStaffListSchema } from '../common/staff-list.js';
import { userSchema } from '../users/users.dto.js';
import { staffRoleEnum } from '../users/users.table.js';

export const staffMemberListSchema = createStaffListSchema(userSchema, 'StaffMemberList');

export const staffMemberChangesSchema = z
  .object({
    displayName: createTextSchema(1, 80),
    staffRoles: z
      .array(z.enum(staffRoleEnum.enumValues))
      .min(1)
      .max(staffRoleEnum.enumValues.length)
      .transform((roles) => staffRoleEnum.enumValues.filter((role) => roles.includes(role))),
    staffStandPoiId: poiIdSchema.nullable().default(null),
  })
  .meta({ id: 'StaffMemberChanges' });

export const newStaffMemberSchema = staffMemberChangesSchema
  .extend({ email: emailSchema })
  .meta({ id: 'NewStaffMember' });

export type StaffMemberChanges = z.infer<typeof staffMemberChangesSchema>;
export type NewStaffMember = z.infer<typeof newStaffMemberSchema>;
