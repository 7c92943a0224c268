import { and, asc, eq, gt } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../src/common/time.js';
import { getOnlyRow } from '../../src/database/database.js';
import { events, ticketTypes } from '../../src/events/events.table.js';
import { tickets } from '../../src/tickets/tickets.table.js';
import { TransfersService } from '../../src/transfers/transfers.service.js';
import { users } from '../../src/users/users.table.js';
import { TRANSFER_RECIPIENT_EMAIL, TRANSFER_SENDER_EMAIL } from '../test-logins.js';
import { createSeedId, type SeedContext } from './seed-context.js';
import { buyTicketPair } from './seed-tickets.js';

/** One pending transfer for the next event that still allows it. */
export async function seedTransfers(context: SeedContext): Promise<void> {
  const { app, database, now } = context;
  const sender = getOnlyRow(
    await database.select().from(users).where(eq(users.email, TRANSFER_SENDER_EMAIL)),
  );
  const isTransferable = gt(events.gatesOpenAt, addMilliseconds(now, DAY_MS));
  const [offer] = await database
    .select({ ticketTypeId: ticketTypes.id })
    .from(ticketTypes)
    .innerJoin(events, eq(events.id, ticketTypes.eventId))
    .where(and(eq(ticketTypes.section, '114'), isTransferable, eq(events.onSale, true)))
    .orderBy(asc(events.startsAt))
    .limit(1);
  if (!offer) return;

  const purchaseId = await buyTicketPair(context, sender.id, offer.ticketTypeId);
  const boughtTickets = await database
    .select()
    .from(tickets)
    .where(eq(tickets.purchaseId, purchaseId));
  await app.get(TransfersService).createTransfer(sender, createSeedId(purchaseId), {
    ticketIds: boughtTickets.map(({ id }) => id),
    toEmail: TRANSFER_RECIPIENT_EMAIL,
    note: 'Happy birthday, Jo! Meet us by the paddock before the first race.',
  });
}
