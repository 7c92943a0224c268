import { MemoryStorage } from '../../../test/fakeAdapters/MemoryStorage';
import { createTourStore, GUEST_ACCOUNT_ID } from '../tourStore';

function createVisit(value: boolean, changedAt: number) {
  return { value, changedAt, isSynced: false };
}

function mergeVisits(accountVisit, guestVisit) {
  const store = createTourStore(new MemoryStorage());
  store.getState().updateVisit('account', 'oak', () => accountVisit);
  store.getState().updateVisit(GUEST_ACCOUNT_ID, 'oak', () => guestVisit);
  store.getState().mergeGuestVisits('account');
  return store.getState().visitsByAccountId;
}

describe('mergeGuestVisits', () => {
  it.each([
    ['takes a later guest visit', createVisit(false, 1), createVisit(true, 2), true],
    ['keeps a later undo of the account', createVisit(false, 2), createVisit(true, 1), false],
    ['ignores an undo of the guest', createVisit(true, 1), createVisit(false, 2), true],
  ])('%s', (_name, accountVisit, guestVisit, expected) => {
    expect(mergeVisits(accountVisit, guestVisit).account?.oak?.value).toBe(expected);
  });

  it('leaves no guest visit for the next account', () => {
    expect(
      mergeVisits(createVisit(false, 1), createVisit(true, 2))[GUEST_ACCOUNT_ID],
    ).toBeUndefined();
  });
});
