import { sql } from 'drizzle-orm';
import { bindParameter, prepareStatement } from '../database/prepared-statement.js';
import { tickets } from '../tickets/tickets.table.js';
import { pois } from '../venue/pois.table.js';
import { scans } from './scans.table.js';

const gatePoiId = bindParameter('gatePoiId');
const scannedAt = bindParameter('scannedAt');

export const admitTicket = prepareStatement('admit_ticket', (transaction) => {
  // The row lock makes PostgreSQL check the conditions again after a concurrent change.
  const scan = transaction.$with('scan', { id: scans.id, ticketId: scans.ticketId }).as(sql`
    insert into ${scans} (staff_user_id, idempotency_key, ticket_id, gate_poi_id, result, scanned_at)
    select ${bindParameter('staffUserId')}, ${bindParameter('idempotencyKey')}, id, ${gatePoiId},
      'admitted', ${scannedAt}
    from ${tickets}
    where id = ${bindParameter('ticketId')} and entry_secret = ${bindParameter('entrySecret')}
      and (state = 'active' or (state = 'transfer_pending' and transfer_expires_at <= ${scannedAt}))
      and exists (select from ${pois} where id = ${gatePoiId} and type = 'gate')
    for no key update
    on conflict do nothing
    returning id, ticket_id
  `);
  return transaction
    .with(scan)
    .update(tickets)
    .set({ state: 'used', admittedAt: scannedAt, admittedGatePoiId: gatePoiId })
    .where(sql`${tickets.id} = (select ticket_id from scan)`)
    .returning({ scanId: sql<string>`(select id from scan)` });
});
