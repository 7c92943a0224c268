import { formatDistance } from '../formatDistance';

describe('formatDistance', () => {
  it.each([
    [1, 'metric', '5 m'],
    [236, 'metric', '235 m'],
    [999, 'metric', '1 km'],
    [1240, 'metric', '1.2 km'],
    [236, 'us', '770 ft'],
    [400, 'us', '0.2 mi'],
    [2_000_000, 'us', '1,243 mi'],
    [236, 'uk', '260 yd'],
  ] as const)('formats %d meters in the %s system as %s', (meters, system, expected) => {
    expect(formatDistance(meters, system)).toBe(expected);
  });
});
