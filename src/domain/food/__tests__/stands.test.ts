import { createWalk } from '../../routing';
import { estimateReturn, sortStands } from '../stands';

const NOW_MS = Date.parse('2027-05-01T14:41:00-04:00');
const STAND = { id: 'grill', name: 'Grill', level: 1, imageUrl: null, open: true, waitMinutes: 6 };

const createMinutesWalk = (minutes: number) => createWalk(minutes * 60 * 1.3);
const createRace = (time: string) => ({ number: 7, postTime: `2027-05-01T${time}:00-04:00` });

function createEstimate(values: Partial<Parameters<typeof estimateReturn>[0]>) {
  return estimateReturn({
    stand: STAND,
    walkToStand: createMinutesWalk(2),
    walkToSeat: createMinutesWalk(3),
    race: createRace('14:55'),
    nowMs: NOW_MS,
    ...values,
  });
}

describe('estimateReturn', () => {
  it('overlaps the walk to the stand with a longer wait', () => {
    expect(createEstimate({})).toEqual({
      isInTime: true,
      message: 'Back at your seat 4 min before Race\u00a07',
    });
  });

  it('uses the walk to the stand when it exceeds the wait', () => {
    expect(createEstimate({ walkToStand: createMinutesWalk(9) })?.message).toContain(
      '1 min before',
    );
  });

  it.each([
    ['14:51', 'Back at your seat just as Race\u00a07 starts'],
    ['14:50', 'You’d miss the start of Race\u00a07'],
  ])('warns for a post time of %s', (time, message) => {
    expect(createEstimate({ race: createRace(time) })).toEqual({ isInTime: false, message });
  });

  it.each([
    ['no walk to the stand', { walkToStand: undefined }],
    ['no walk to the seat', { walkToSeat: undefined }],
    ['no race', { race: undefined }],
    ['a past post time', { race: createRace('14:40') }],
    ['a post time hours away', { race: createRace('18:00') }],
    ['a closed stand', { stand: { ...STAND, open: false } }],
  ])('returns null for %s', (_, values) => {
    expect(createEstimate(values)).toBeNull();
  });
});

describe('sortStands', () => {
  it('orders open stands by distance, then those without a route, then closed ones', () => {
    const stands = ['closed', 'unreachable', 'far', 'near'].map((id) => ({
      ...STAND,
      id,
      open: id !== 'closed',
    }));
    const walks = new Map([
      ['closed', createWalk(5)],
      ['far', createWalk(300)],
      ['near', createWalk(40)],
    ]);

    expect(sortStands(stands, walks).map(({ id }) => id)).toEqual([
      'near',
      'far',
      'unreachable',
      'closed',
    ]);
  });
});
