import { ChefHat } from 'lucide-react';
import type { Section } from '../layout/section';
import { KitchenScreen } from './KitchenScreen';

export const kitchenSection: Section = {
  label: 'Kitchen',
  roles: ['concessions'],
  menu: { group: 'Race day', icon: ChefHat, description: 'Live orders, wait time and sold out' },
  resource: { name: 'orders', list: KitchenScreen },
};
