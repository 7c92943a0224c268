export interface Price {
  taxCents: number;
  totalCents: number;
}

/** Tax is rounded once, on the subtotal of the whole purchase. */
export function calculatePrice(subtotalCents: number, taxRateBasisPoints: number): Price {
  const taxCents = Math.round((subtotalCents * taxRateBasisPoints) / 10_000);
  return { taxCents, totalCents: subtotalCents + taxCents };
}
