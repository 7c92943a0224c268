import { Settings } from 'lucide-react';
import type { Section } from '../layout/section';
import { SettingsScreen } from './SettingsScreen';

export const settingsSection: Section = {
  label: 'Settings',
  roles: ['admin'],
  menu: {
    group: 'Administration',
    icon: Settings,
    description: 'Name, time zone, tax and betting partner',
  },
  resource: { name: 'settings', list: SettingsScreen },
};
