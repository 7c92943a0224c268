import { VENUE_SNAPSHOT as venue } from '@/constants/venueSnapshot';

import { getSamplePoi } from '../../../../test/factories/venue';
import { resolveLevel } from '../levels';
import { matchesSearch } from '../pois';

describe('POI search', () => {
  it.each([
    ['landmark-founders-statue', "founder's", true],
    ['stand-clubhouse-cafe', 'CAFÉ club', true],
    ['stand-paddock-grill', 'burgers', true],
    ['restroom-main-gate', 'family restroom', true],
    ['restroom-garden', 'accessible', false],
  ])('matches %s against "%s": %s', (poiId, searchText, expected) => {
    expect(matchesSearch(getSamplePoi(poiId), searchText)).toBe(expected);
  });
});

describe('resolveLevel', () => {
  it('keeps the confirmed level inside the grandstand', () => {
    expect(resolveLevel(venue, getSamplePoi('section-114'), 3)).toBe(3);
  });

  it('returns the ground level far outside the confirmed floor', () => {
    expect(resolveLevel(venue, getSamplePoi('lot-a'), 3)).toBe(1);
  });
});
