import { ScanLine } from 'lucide-react';
import type { Section } from '../layout/section';
import { GateScreen } from './GateScreen';

export const gateSection: Section = {
  label: 'Gate',
  roles: ['gate'],
  menu: { group: 'Race day', icon: ScanLine, description: 'Scan tickets and admit visitors' },
  resource: { name: 'scans', list: GateScreen },
};
