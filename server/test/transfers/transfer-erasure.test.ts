import { describe, expect, it } from 'vitest';
import { cancelTransfer, createPendingTransfer, listTickets } from '../factories/transfers.js';
import { clock } from '../support/test-server.js';

describe('account deletion', () => {
  it('returns the ticket of a pending transfer to the deleted address', async () => {
    const { sender, recipient, transfer } = await createPendingTransfer();

    await recipient.api.delete('/account').expect(204);

    expect(await listTickets(sender)).toMatchObject([{ state: 'active' }]);
    expect((await sender.api.get(`/transfers/${transfer.id}`)).status).toBe(404);
  });

  it('deletes the notifications that name the deleted sender', async () => {
    const { sender, recipient, transfer } = await createPendingTransfer();
    await cancelTransfer(sender, transfer).expect(200);
    clock.setTime(transfer.event.endsAt);
    expect((await recipient.api.get('/notifications')).text).toContain(sender.displayName);

    await sender.api.delete('/account').expect(204);

    expect((await recipient.api.get('/notifications')).body.items).toEqual([]);
  });
});
