import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { getPageOffset, type StaffList } from '../common/staff-list.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { ConflictProblem, InvalidRequestProblem, NotFoundProblem } from '../http/problem.js';
import { assertPoiType } from '../venue/assert-poi-type.js';
import { EventsRepository } from './events.repository.js';
import { planSeatedChanges, planStandingChanges } from './plan-seat-changes.js';
import { SeatLayoutRepository } from './seat-layout.repository.js';
import { SeatsRepository } from './seats.repository.js';
import {
  type NewTicketType,
  newTicketTypeSchema,
  type StaffTicketType,
  type StaffTicketTypeQuery,
  type StaffTicketTypeSummary,
  type TicketTypeChanges,
} from './staff-ticket-types.dto.js';
import { StaffTicketTypesRepository } from './staff-ticket-types.repository.js';

type Layout = Pick<TicketTypeChanges, 'capacity' | 'rows'>;

@Injectable()
export class StaffTicketTypesService {
  constructor(
    private readonly database: Database,
    private readonly ticketTypes: StaffTicketTypesRepository,
    private readonly events: EventsRepository,
    private readonly seats: SeatsRepository,
    private readonly layouts: SeatLayoutRepository,
    private readonly clock: Clock,
  ) {}

  async listTicketTypes(query: StaffTicketTypeQuery): Promise<StaffList<StaffTicketTypeSummary>> {
    const items = await this.findEventTicketTypes(this.database, query.eventId);
    const offset = getPageOffset(query);
    return { items: items.slice(offset, offset + query.perPage), total: items.length };
  }

  async getTicketType(
    ticketTypeId: string,
    transaction: Transaction = this.database,
  ): Promise<StaffTicketType> {
    const ticketType = await this.ticketTypes.findTicketType(
      transaction,
      ticketTypeId,
      this.clock.getTime(),
    );
    if (!ticketType) throw new NotFoundProblem('Ticket type');
    return { ...ticketType, rows: await this.layouts.findRows(transaction, ticketTypeId) };
  }

  /** The idempotency key becomes the id, so a repeated request creates nothing. */
  async createTicketType(idempotencyKey: string, values: NewTicketType): Promise<StaffTicketType> {
    if (!(await this.events.findEvent(this.database, values.eventId))) {
      throw new InvalidRequestProblem(`eventId: no event has id ${values.eventId}`);
    }
    await this.assertLocations(values);
    await this.database.transaction((transaction) =>
      this.insertTicketType(transaction, idempotencyKey, values),
    );
    return this.getTicketType(idempotencyKey);
  }

  async copyTicketTypes(
    transaction: Transaction,
    sourceEventId: string,
    eventId: string,
  ): Promise<void> {
    for (const source of await this.findEventTicketTypes(transaction, sourceEventId)) {
      const rows = await this.layouts.findRows(transaction, source.id);
      // Parsing drops the id and the sales counts.
      await this.insertTicketType(
        transaction,
        randomUUID(),
        newTicketTypeSchema.parse({ ...source, rows, eventId }),
      );
    }
  }

  async updateTicketType(
    ticketTypeId: string,
    { capacity, rows, ...changes }: TicketTypeChanges,
  ): Promise<StaffTicketType> {
    await this.assertLocations(changes);
    await this.database.transaction(async (transaction) => {
      await this.events.lockTicketType(transaction, ticketTypeId);
      await this.applyLayout(transaction, ticketTypeId, { capacity, rows });
      await this.ticketTypes.updateTicketType(transaction, ticketTypeId, changes);
    });
    return this.getTicketType(ticketTypeId);
  }

  async deleteTicketType(ticketTypeId: string): Promise<void> {
    await this.getTicketType(ticketTypeId);
    const isDeleted = await this.database.transaction((transaction) =>
      this.ticketTypes.deleteUnusedTicketTypes(transaction, [ticketTypeId]),
    );
    if (!isDeleted) {
      throw new ConflictProblem(
        'has_purchases',
        'This ticket type has purchases, so it stays. To stop selling it, remove its unsold places.',
      );
    }
  }

  async deleteEventTicketTypes(transaction: Transaction, eventId: string): Promise<void> {
    const ticketTypeIds = (await this.findEventTicketTypes(transaction, eventId)).map(
      ({ id }) => id,
    );
    if (!(await this.ticketTypes.deleteUnusedTicketTypes(transaction, ticketTypeIds))) {
      throw new ConflictProblem(
        'has_purchases',
        'This event has purchases, so it stays. Take it off sale instead.',
      );
    }
  }

  private findEventTicketTypes(
    transaction: Transaction,
    eventId: string,
  ): Promise<StaffTicketTypeSummary[]> {
    return this.ticketTypes.findEventTicketTypes(transaction, eventId, this.clock.getTime());
  }

  private async assertLocations({ seatPoiId, gatePoiId }: TicketTypeChanges): Promise<void> {
    await assertPoiType(this.database, 'seatPoiId', seatPoiId, 'seat_section');
    await assertPoiType(this.database, 'gatePoiId', gatePoiId, 'gate');
  }

  private async insertTicketType(
    transaction: Transaction,
    id: string,
    { capacity, rows, ...values }: NewTicketType,
  ): Promise<void> {
    const isNew = await this.ticketTypes.insertTicketType(transaction, { ...values, id });
    if (isNew) await this.applyLayout(transaction, id, { capacity, rows });
  }

  /** An omitted capacity or rows leaves the seats as they are. */
  private async applyLayout(
    transaction: Transaction,
    ticketTypeId: string,
    layout: Layout,
  ): Promise<void> {
    const stored = await this.getTicketType(ticketTypeId, transaction);
    const capacity = layout.capacity ?? stored.capacity;
    const rows = layout.rows ?? stored.rows;
    if (stored.isStanding ? capacity === stored.capacity : isDeepStrictEqual(rows, stored.rows))
      return;

    await this.seats.releaseExpiredHolds(transaction, ticketTypeId, this.clock.getTime());
    const seats = await this.layouts.findSeats(transaction, ticketTypeId);
    const changes = stored.isStanding
      ? planStandingChanges(seats, capacity)
      : planSeatedChanges(seats, rows);
    await this.layouts.removeSeats(transaction, ticketTypeId, changes.removedIds);
    await this.layouts.moveSeats(transaction, changes.moved);
    await this.seats.insertSeats(transaction, ticketTypeId, changes.added);
  }
}
