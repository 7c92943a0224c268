import { expect, it } from 'vitest';
import { pickAuditValues } from '../../src/audit/describe-change.js';

it('copies dates and timestamps, but no text that is a phone number', () => {
  const times = { date: '2027-05-01', postTime: '2027-05-01T13:05:00-04:00' };

  expect(pickAuditValues({ ...times, text: '502-555-0142' })).toEqual(times);
});
