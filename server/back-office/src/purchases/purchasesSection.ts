import { ReceiptText } from 'lucide-react';
import type { Section } from '../layout/section';
import { PurchaseList } from './PurchaseList';
import { PurchaseShow } from './PurchaseShow';

export const purchasesSection: Section = {
  label: 'Purchases',
  roles: ['admin'],
  menu: { group: 'Tickets', icon: ReceiptText, description: 'Find a payment and refund it' },
  resource: {
    name: 'purchases',
    list: PurchaseList,
    show: PurchaseShow,
    recordRepresentation: 'description',
  },
};
