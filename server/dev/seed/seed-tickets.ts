import { and, asc, eq, gt } from 'drizzle-orm';
import { TicketCheckoutService } from '../../src/checkout/ticket-checkout.service.js';
import { VisitorPurchasesService } from '../../src/checkout/visitor-purchases.service.js';
import { getOnlyRow } from '../../src/database/database.js';
import { events, ticketTypes } from '../../src/events/events.table.js';
import { users } from '../../src/users/users.table.js';
import { TICKET_HOLDER_EMAIL } from '../test-logins.js';
import { createSeedId, type SeedContext } from './seed-context.js';

const EVENT_COUNT = 2;

export async function seedTickets(context: SeedContext): Promise<void> {
  const { database, now } = context;
  const holder = getOnlyRow(
    await database.select().from(users).where(eq(users.email, TICKET_HOLDER_EMAIL)),
  );
  const offers = await database
    .select({ ticketTypeId: ticketTypes.id })
    .from(ticketTypes)
    .innerJoin(events, eq(events.id, ticketTypes.eventId))
    .where(and(eq(ticketTypes.section, '114'), gt(events.endsAt, now), eq(events.onSale, true)))
    .orderBy(asc(events.startsAt))
    .limit(EVENT_COUNT);

  for (const { ticketTypeId } of offers) await buyTicketPair(context, holder.id, ticketTypeId);
}

/** Buys through the real checkout. The idempotency key makes a repeated seed buy nothing. */
export async function buyTicketPair(
  { app }: SeedContext,
  userId: string,
  ticketTypeId: string,
): Promise<string> {
  const { purchase } = await app
    .get(TicketCheckoutService)
    .startTicketCheckout(userId, createSeedId(ticketTypeId), { ticketTypeId, quantity: 2 });
  if (purchase.state === 'pending') {
    await fetch(`${purchase.checkoutUrl}/pay`, { method: 'POST' });
    await app.get(VisitorPurchasesService).confirmPurchase(userId, purchase.id);
  }
  return purchase.id;
}
