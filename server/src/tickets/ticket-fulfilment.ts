import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import type { Transaction } from '../database/database.js';
import { EventsRepository } from '../events/events.repository.js';
import type { SeatPosition } from '../events/seat-layout.js';
import { type HoldRequest, SeatsRepository } from '../events/seats.repository.js';
import type { Seat } from '../events/seats.table.js';
import type { Fulfilment, FulfilmentResult } from '../purchases/fulfilment.js';
import type { Purchase } from '../purchases/purchases.table.js';
import { createEntrySecret } from './entry-code.js';
import { TicketsRepository } from './tickets.repository.js';
import type { TicketReservation } from './tickets.table.js';

@Injectable()
export class TicketFulfilment implements Fulfilment {
  constructor(
    private readonly events: EventsRepository,
    private readonly seats: SeatsRepository,
    private readonly tickets: TicketsRepository,
    private readonly clock: Clock,
  ) {}

  /** Returns the seats held, best first. Below `quantity`, the caller rolls the transaction back. */
  async reserveSeats(transaction: Transaction, request: HoldRequest): Promise<SeatPosition[]> {
    // One round trip, so that the lock is not held while each result travels to the server and back.
    // The lock comes first: waiters that already hold the reservation's foreign key lock on the
    // ticket type do not queue, and all wake at each commit.
    const [, , heldSeats] = await Promise.all([
      this.events.lockTicketType(transaction, request.ticketTypeId),
      this.tickets.insertReservation(transaction, request),
      this.holdSeats(transaction, request),
    ]);
    return heldSeats.sort((left, right) => left.sortOrder - right.sortOrder);
  }

  async fulfilPurchase(transaction: Transaction, purchase: Purchase): Promise<FulfilmentResult> {
    const now = this.clock.getTime();
    const reservation = await this.tickets.getReservation(transaction, purchase.id);
    const offer = await this.events.findOffer(transaction, reservation.ticketTypeId);
    if (!offer || offer.event.endsAt <= now) {
      return { isFulfilled: false, refundReason: 'The event ended before your payment arrived.' };
    }

    const soldSeats = await this.sellSeats(transaction, reservation);
    if (soldSeats.length === 0) {
      const refundReason = 'Your payment arrived after the hold ended, and the seats had sold out.';
      return { isFulfilled: false, refundReason };
    }
    await this.tickets.insertTickets(
      transaction,
      soldSeats.map((seat) => ({
        ownerId: purchase.userId,
        purchaseId: purchase.id,
        ticketTypeId: seat.ticketTypeId,
        seatId: seat.id,
        entrySecret: createEntrySecret(),
        purchasedAt: now,
      })),
    );
    return { isFulfilled: true };
  }

  releaseReservation(transaction: Transaction, purchase: Purchase): Promise<void> {
    return this.seats.releaseHold(transaction, purchase.id);
  }

  async revokePurchase(transaction: Transaction, purchase: Purchase): Promise<void> {
    const { ticketTypeId } = await this.tickets.getReservation(transaction, purchase.id);
    const voidedTickets = await this.tickets.voidUnusedTickets(transaction, purchase.id);
    const seatIds = voidedTickets.map(({ seatId }) => seatId);
    await this.events.lockTicketType(transaction, ticketTypeId);
    await this.seats.returnSoldSeats(transaction, ticketTypeId, seatIds);
  }

  /** Sells the held seats, or free ones when the hold is gone. Returns all seats or none. */
  private async sellSeats(
    transaction: Transaction,
    reservation: TicketReservation,
  ): Promise<Seat[]> {
    const { ticketTypeId, purchaseId, quantity } = reservation;
    const [, heldSeats] = await Promise.all([
      this.events.lockTicketType(transaction, ticketTypeId),
      this.seats.findPurchaseSeats(transaction, purchaseId),
    ]);
    // releaseExpiredHolds skips locked seats, so it can leave part of a hold.
    if (heldSeats.length < quantity) {
      await this.seats.releaseHold(transaction, purchaseId);
      const request = { ...reservation, heldUntil: this.clock.getTime() };
      if ((await this.holdSeats(transaction, request)).length < quantity) {
        await this.seats.releaseHold(transaction, purchaseId);
        return [];
      }
    }
    return this.seats.sellHeldSeats(transaction, reservation);
  }

  private async holdSeats(transaction: Transaction, request: HoldRequest): Promise<SeatPosition[]> {
    const [, adjacentSeats] = await Promise.all([
      this.seats.releaseExpiredHolds(transaction, request.ticketTypeId, this.clock.getTime()),
      this.seats.holdAdjacentSeats(transaction, request),
    ]);
    return adjacentSeats.length > 0 ? adjacentSeats : this.seats.holdAnySeats(transaction, request);
  }
}
