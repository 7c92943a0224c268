import type { FoodCheckoutRequest, Menu, MenuItem, Stand } from '@/types/food';
import { calculatePrice, formatMoney, type Price } from '../money';

export const MAX_UNITS_PER_ORDER = 10;
export const MAX_UNITS_PER_ITEM = 6;

/** The name and price are those that the visitor last accepted, not the menu's current ones. */
interface CartLine {
  menuItemId: string;
  name: string;
  unitPriceCents: number;
  quantity: number;
}

export interface Cart {
  standId: string;
  standName: string;
  lines: CartLine[];
  /** Set from the start of a payment until its outcome is known, so a cart is not paid twice. */
  purchaseId?: string;
}

/** A cart at the menu's current prices, without what is no longer on sale. */
export interface CartQuote {
  lines: { item: MenuItem; quantity: number }[];
  /** One sentence for each difference from what the visitor accepted. */
  changes: string[];
  unitCount: number;
  price: Price;
  requiresId: boolean;
}

export function countUnits(lines: { quantity: number }[]): number {
  return lines.reduce((unitCount, { quantity }) => unitCount + quantity, 0);
}

export function calculateSubtotal(lines: Pick<CartLine, 'unitPriceCents' | 'quantity'>[]): number {
  return lines.reduce((cents, line) => cents + line.unitPriceCents * line.quantity, 0);
}

/** A cart of another stand is replaced. Returns null when no line is left. */
export function setQuantity(
  cart: Cart | null,
  stand: Stand,
  item: MenuItem,
  quantity: number,
): Cart | null {
  const previousLines = cart?.standId === stand.id ? cart.lines : [];
  const lines = previousLines.some(({ menuItemId }) => menuItemId === item.id)
    ? previousLines.map((line) => (line.menuItemId === item.id ? { ...line, quantity } : line))
    : [...previousLines, createLine(item, quantity)];
  return createCart(
    stand,
    lines.filter((line) => line.quantity > 0),
  );
}

export function quoteCart(cart: Cart | null, menu: Menu): CartQuote {
  const lines: CartQuote['lines'] = [];
  const changes: string[] = [];
  for (const line of cart?.standId === menu.stand.id ? cart.lines : []) {
    const item = menu.items.find(({ id }) => id === line.menuItemId);
    if (!item?.available) {
      changes.push(`${line.name} sold out and was removed.`);
      continue;
    }
    if (item.priceCents !== line.unitPriceCents) {
      changes.push(
        `${item.name} is now ${formatMoney(item.priceCents)}, not ${formatMoney(line.unitPriceCents)}.`,
      );
    }
    lines.push({ item, quantity: line.quantity });
  }
  return {
    lines,
    changes,
    unitCount: countUnits(lines),
    price: calculatePrice(calculateSubtotal(toCartLines(lines)), menu.taxRateBasisPoints),
    requiresId: lines.some(({ item }) => item.ageRestricted),
  };
}

/** The cart that has no changes against the quote's menu. */
export function acceptQuote(quote: CartQuote, stand: Stand): Cart | null {
  return createCart(stand, toCartLines(quote.lines));
}

export function getQuantity(quote: CartQuote, item: MenuItem): number {
  return quote.lines.find((line) => line.item.id === item.id)?.quantity ?? 0;
}

export function getMaxQuantity(quote: CartQuote, item: MenuItem): number {
  const otherUnitCount = quote.unitCount - getQuantity(quote, item);
  return Math.min(MAX_UNITS_PER_ITEM, MAX_UNITS_PER_ORDER - otherUnitCount);
}

export function createCheckoutRequest(
  quote: CartQuote,
  stand: Stand,
  isAgeConfirmed: boolean,
): FoodCheckoutRequest {
  return {
    standPoiId: stand.id,
    lines: quote.lines.map(({ item, quantity }) => ({
      menuItemId: item.id,
      quantity,
      unitPriceCents: item.priceCents,
    })),
    expectedTotalCents: quote.price.totalCents,
    isAgeConfirmed,
  };
}

function createCart(stand: Stand, lines: CartLine[]): Cart | null {
  return lines.length > 0 ? { standId: stand.id, standName: stand.name, lines } : null;
}

function createLine({ id, name, priceCents }: MenuItem, quantity: number): CartLine {
  return { menuItemId: id, name, unitPriceCents: priceCents, quantity };
}

function toCartLines(lines: CartQuote['lines']): CartLine[] {
  return lines.map(({ item, quantity }) => createLine(item, quantity));
}
