import { changeValue, mergeServerValue } from '../syncedValue';

describe('synced value', () => {
  const local = changeValue(undefined, 'local', 1000);

  it('keeps a local change over older server data', () => {
    expect(mergeServerValue(local, { value: 'server', changedAt: 999 })).toBe(local);
  });

  it('adopts newer server data', () => {
    expect(mergeServerValue(local, { value: 'server', changedAt: 1001 }).value).toBe('server');
  });

  it('marks a sent change as synced when the server capped its time', () => {
    expect(mergeServerValue(local, { value: 'local', changedAt: 900 }, 1000).isSynced).toBe(true);
  });

  it('keeps a change made while an earlier one was in flight', () => {
    const newer = changeValue(local, 'newer', 500);

    expect(mergeServerValue(newer, { value: 'local', changedAt: 1000 }, 1000)).toBe(newer);
  });
});
