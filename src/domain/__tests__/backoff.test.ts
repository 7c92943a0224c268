import { getBackoffDelayMs } from '../backoff';

describe('getBackoffDelayMs', () => {
  it('grows with the duration of the failure', () => {
    expect(getBackoffDelayMs(5000, 20_000, 0)).toBe(20_000);
  });

  it('is capped at one minute before jitter', () => {
    expect(getBackoffDelayMs(5000, 3_600_000, 0)).toBe(60_000);
  });

  it('adds up to half as jitter', () => {
    expect(getBackoffDelayMs(5000, 0, 1)).toBe(7500);
  });
});
