import { MINUTE_MS } from '@/constants/time';
import type { FoodOrder, Menu, MenuItem, Stand } from '@/types/food';
import { createTimestamp } from './time';

export function createStand(values: Partial<Stand> = {}): Stand {
  return {
    id: 'stand-paddock-grill',
    name: 'Paddock Grill',
    level: 1,
    imageUrl: null,
    open: true,
    waitMinutes: 6,
    ...values,
  };
}

export function createMenuItem(values: Partial<MenuItem> = {}): MenuItem {
  return {
    id: 'item-1',
    name: 'Chili dog',
    description: '',
    category: 'Food',
    imageUrl: null,
    priceCents: 850,
    available: true,
    ageRestricted: false,
    allergens: [],
    ...values,
  };
}

export function createMenu(values: Partial<Menu> = {}): Menu {
  return {
    stand: createStand(),
    items: [createMenuItem()],
    taxRateBasisPoints: 600,
    alcoholMinimumAge: 21,
    ...values,
  };
}

export function createFoodOrder(values: Partial<FoodOrder> = {}): FoodOrder {
  const { id, name, level } = createStand();
  return {
    id: 'purchase-1',
    number: 1001,
    state: 'placed',
    pickupCode: 'K7QM',
    stand: { id, name, level },
    lines: [
      {
        menuItemId: 'item-1',
        name: 'Chili dog',
        imageUrl: null,
        quantity: 1,
        unitPriceCents: 850,
        ageRestricted: false,
      },
    ],
    requiresId: false,
    taxCents: 51,
    totalCents: 901,
    refund: null,
    placedAt: createTimestamp(),
    estimatedReadyAt: createTimestamp(6 * MINUTE_MS),
    preparingAt: null,
    readyAt: null,
    collectedAt: null,
    cancelledAt: null,
    ...values,
  };
}
