import { calculatePrice, formatShortMoney } from '../money';

describe('money', () => {
  it('rounds tax once on the subtotal', () => {
    expect(calculatePrice(4 * 1559, 900).taxCents).toBe(561);
  });

  it('applies a rate with a fraction of a basis point', () => {
    expect(calculatePrice(100_000, 887.5).taxCents).toBe(8875);
  });

  it.each([
    [6800, '$68'],
    [6850, '$68.50'],
    [1_250_000, '$12,500'],
  ])('formats %i cents as %s', (cents, expectedText) => {
    expect(formatShortMoney(cents)).toBe(expectedText);
  });
});
