import { Users } from 'lucide-react';
import type { StaffMember } from '../api/types';
import type { Section } from '../layout/section';
import { StaffCreate, StaffEdit } from './StaffForm';
import { StaffList } from './StaffList';

export const staffSection: Section = {
  label: 'Staff',
  roles: ['admin'],
  menu: { group: 'Administration', icon: Users, description: 'Who can sign in, and their roles' },
  resource: {
    name: 'members',
    list: StaffList,
    create: StaffCreate,
    edit: StaffEdit,
    recordRepresentation: (member: StaffMember) => member.displayName || member.email,
  },
};
