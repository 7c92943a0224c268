import { MessageSquareWarning } from 'lucide-react';
import type { Section } from '../layout/section';
import { RequestsScreen } from './RequestsScreen';

export const requestsSection: Section = {
  label: 'Requests',
  roles: ['guest_services'],
  menu: {
    group: 'Race day',
    icon: MessageSquareWarning,
    description: 'Answer what visitors report',
  },
  resource: { name: 'requests', list: RequestsScreen },
};
