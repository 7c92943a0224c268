export interface Price {
  taxCents: number;
  totalCents: number;
}

/** Tax is rounded once, on the subtotal of the whole purchase. */
export function calculatePrice(subtotalCents: number, taxRateBasisPoints: number): Price {
  // An integer rate keeps the product exact, so half a cent always rounds up.
  const taxRateMillionths = Math.round(taxRateBasisPoints * 100);
  const taxCents = Math.round((subtotalCents * taxRateMillionths) / 1_000_000);
  return { taxCents, totalCents: subtotalCents + taxCents };
}
