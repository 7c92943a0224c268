import type { components } from './api.generated';

export type Schemas = components['schemas'];
export type StaffMember = Schemas['User'];
export type StaffRole = StaffMember['staffRoles'][number];
