import { and, asc, eq, lte, type SQL, sql } from 'drizzle-orm';
import { bindParameter, prepareStatement, type Statement } from '../database/prepared-statement.js';
import { ticketTypes } from './events.table.js';
import type { SeatPosition } from './seat-layout.js';
import { seats } from './seats.table.js';

export const FREE_SEAT = { state: 'free', purchaseId: null, heldUntil: null } as const;

const ticketTypeId = bindParameter('ticketTypeId');
const purchaseId = bindParameter('purchaseId');
const quantity = sql`${bindParameter('quantity')}::integer`;

// A partial index applies to a prepared statement only when the state is a literal.
const isFree = sql`${seats.state} = 'free'`;
const isHeld = sql`${seats.state} = 'held'`;

export const findPurchaseSeats = prepareStatement('find_purchase_seats', (transaction) =>
  transaction
    .select()
    .from(seats)
    .where(eq(seats.purchaseId, purchaseId))
    .orderBy(asc(seats.sortOrder)),
);

export const holdAdjacentSeats = prepareHold(
  'hold_adjacent_seats',
  sql`
    select generate_series(sort_order, block_end) from (
      select * from (
        select sort_order, lead(sort_order, ${quantity} - 1) over (order by sort_order) as block_end
        from ${seats} where ticket_type_id = ${ticketTypeId} and ${isFree}
      ) candidates
      where block_end = sort_order + ${quantity} - 1 limit 1
    ) block
  `,
);

export const holdAnySeats = prepareHold(
  'hold_any_seats',
  sql`
    select sort_order from ${seats} where ticket_type_id = ${ticketTypeId} and ${isFree}
    order by sort_order limit ${quantity}
  `,
);

export const releaseExpiredHolds = prepareStatement('release_expired_holds', (transaction) => {
  // A locked seat is being freed by releaseHold; waiting for it could deadlock.
  const expiredIds = transaction
    .select({ id: seats.id })
    .from(seats)
    .where(
      and(eq(seats.ticketTypeId, ticketTypeId), isHeld, lte(seats.heldUntil, bindParameter('now'))),
    )
    .for('no key update', { skipLocked: true });
  return transaction
    .update(seats)
    .set(FREE_SEAT)
    .where(sql`${seats.id} = any(array${expiredIds})`);
});

export const sellHeldSeats = prepareStatement('sell_held_seats', (transaction) =>
  transaction
    .update(seats)
    .set({ state: 'sold', heldUntil: null })
    .where(and(eq(seats.purchaseId, purchaseId), eq(seats.state, 'held')))
    .returning(),
);

export const addToSoldCount = prepareStatement('add_to_sold_count', (transaction) =>
  transaction
    .update(ticketTypes)
    .set({ soldCount: sql`${ticketTypes.soldCount} + ${bindParameter('seatCount')}` })
    .where(eq(ticketTypes.id, ticketTypeId)),
);

/** `sortOrders` is a query for the sort_order of each seat to hold. */
function prepareHold(name: string, sortOrders: SQL): Statement<SeatPosition[]> {
  return prepareStatement(name, (transaction) =>
    transaction
      .update(seats)
      .set({ state: 'held', purchaseId, heldUntil: bindParameter('heldUntil') })
      .where(
        and(
          eq(seats.ticketTypeId, ticketTypeId),
          sql`${seats.sortOrder} = any(array(${sortOrders}))`,
        ),
      )
      .returning({ sortOrder: seats.sortOrder, row: seats.row, seat: seats.seat }),
  );
}
