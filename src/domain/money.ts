const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export interface Price {
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

/** $68.00 */
export function formatMoney(cents: number): string {
  return dollarFormat.format(cents / 100);
}

/** $68, or $68.50 */
export function formatShortMoney(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** A preview of the server's price, which also rounds tax once on the subtotal. */
export function calculatePrice(subtotalCents: number, taxRateBasisPoints: number): Price {
  // An integer rate keeps the product exact, so half a cent always rounds up.
  const taxRateMillionths = Math.round(taxRateBasisPoints * 100);
  const taxCents = Math.round((subtotalCents * taxRateMillionths) / 1_000_000);
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}
