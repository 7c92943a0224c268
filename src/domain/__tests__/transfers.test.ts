import { createEventSummary } from '../../../test/factories/events';
import { createTicket } from '../../../test/factories/tickets';
import { TRANSFER_ID } from '../../../test/factories/transfers';
import {
  createTransferFormSchema,
  formatTransferCutoff,
  getTransferRefusal,
  parseTransferLink,
} from '../transfers';

const event = createEventSummary({
  gatesOpenAt: '2027-06-12T17:00:00-04:00',
  endsAt: '2027-06-12T22:30:00-04:00',
});
const CUTOFF_MS = Date.parse('2027-06-12T15:00:00-04:00');

describe('getTransferRefusal', () => {
  it('allows a transfer until exactly 2 hours before gates open', () => {
    expect(getTransferRefusal(createTicket({ event }), CUTOFF_MS - 1)).toBeUndefined();
    expect(getTransferRefusal(createTicket({ event }), CUTOFF_MS)).toMatch(/2 hours/);
  });

  it.each(['transfer_pending', 'used', 'void'] as const)('refuses a %s ticket', (state) => {
    expect(getTransferRefusal(createTicket({ event, state }), CUTOFF_MS - 1)).toBeDefined();
  });
});

describe('formatTransferCutoff', () => {
  it('uses the venue offset', () => {
    expect(formatTransferCutoff(event)).toBe('Sat, Jun 12, 3:00\u00a0pm');
  });
});

describe('parseTransferLink', () => {
  it('returns the id of a transfer link', () => {
    expect(parseTransferLink(`https://homestretch.example/accept/${TRANSFER_ID}`)).toBe(
      TRANSFER_ID,
    );
  });

  it.each([`hs1.${TRANSFER_ID}.1.abc`, 'https://homestretch.example/accept/../account', ''])(
    'returns undefined for "%s"',
    (text) => {
      expect(parseTransferLink(text)).toBeUndefined();
    },
  );
});

describe('createTransferFormSchema', () => {
  it.each([
    [200, true],
    [201, false],
  ])('validates a note of %i emoji as %s', (emojiCount, isValid) => {
    const values = {
      ticketIds: ['ticket-1'],
      toEmail: 'jo@example.com',
      note: '🐎'.repeat(emojiCount),
    };

    expect(createTransferFormSchema('dana@example.com').safeParse(values).success).toBe(isValid);
  });
});
