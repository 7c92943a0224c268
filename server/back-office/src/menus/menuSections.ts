import { UtensilsCrossed } from 'lucide-react';
import type { Section } from '../layout/section';
import { MenuItemCreate, MenuItemEdit } from './MenuItemForm';
import { MenuItemList } from './MenuItemList';

export const menuItemsSection: Section = {
  label: 'Menus',
  roles: ['concessions'],
  menu: { group: 'Venue', icon: UtensilsCrossed, description: 'Items, prices and allergens' },
  resource: {
    name: 'menu-items',
    list: MenuItemList,
    create: MenuItemCreate,
    edit: MenuItemEdit,
    recordRepresentation: 'name',
  },
};

export const standsSection: Section = {
  label: 'Stands',
  roles: ['concessions'],
  resource: { name: 'stands', recordRepresentation: 'name' },
};
