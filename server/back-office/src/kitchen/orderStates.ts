import type { Schemas } from '../api/types';
import type { Tone } from '../theme/tokens';

type Order = Schemas['FoodOrder'];
type OrderMove = Schemas['FoodOrderMove'];

interface StateDisplay {
  label: string;
  tone: Tone;
  next?: OrderMove & { label: string };
  undo?: OrderMove;
}

export const ORDER_STATES: Record<Order['state'], StateDisplay> = {
  placed: {
    label: 'New',
    tone: 'brand',
    next: { label: 'Start', fromState: 'placed', toState: 'preparing' },
  },
  preparing: {
    label: 'Preparing',
    tone: 'warning',
    next: { label: 'Mark ready', fromState: 'preparing', toState: 'ready' },
    undo: { fromState: 'preparing', toState: 'placed' },
  },
  ready: {
    label: 'Ready',
    tone: 'success',
    next: { label: 'Hand over', fromState: 'ready', toState: 'collected' },
    undo: { fromState: 'ready', toState: 'preparing' },
  },
  collected: {
    label: 'Collected',
    tone: 'neutral',
    undo: { fromState: 'collected', toState: 'ready' },
  },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};
