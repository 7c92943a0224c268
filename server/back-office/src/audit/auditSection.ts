import { History } from 'lucide-react';
import type { Section } from '../layout/section';
import { AuditList } from './AuditList';

export const auditSection: Section = {
  label: 'Change log',
  roles: ['admin'],
  menu: { group: 'Administration', icon: History, description: 'Who changed what, and when' },
  resource: { name: 'audit-entries', list: AuditList },
};
