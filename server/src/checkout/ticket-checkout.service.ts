import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import { Database } from '../database/database.js';
import { isOnSale } from '../events/events.mapper.js';
import { EventsRepository, type Offer } from '../events/events.repository.js';
import { areSeatsAdjacent, type SeatPosition } from '../events/seat-layout.js';
import { SeatsRepository } from '../events/seats.repository.js';
import { ConflictProblem, NotFoundProblem } from '../http/problem.js';
import { calculatePrice } from '../purchases/pricing.js';
import { toPurchaseResponse } from '../purchases/purchases.mapper.js';
import { TicketFulfilment } from '../tickets/ticket-fulfilment.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { CheckoutService } from './checkout.service.js';
import type { TicketCheckoutRequest, TicketCheckoutResponse } from './ticket-checkout.dto.js';

@Injectable()
export class TicketCheckoutService {
  constructor(
    private readonly database: Database,
    private readonly checkout: CheckoutService,
    private readonly events: EventsRepository,
    private readonly seats: SeatsRepository,
    private readonly fulfilment: TicketFulfilment,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async startTicketCheckout(
    userId: string,
    idempotencyKey: string,
    { ticketTypeId, quantity }: TicketCheckoutRequest,
  ): Promise<TicketCheckoutResponse> {
    const { taxRateBasisPoints, timeZone } = await this.venueSettings.getSettings();
    const seatsByPurchaseId = new Map<string, SeatPosition[]>();
    const purchase = await this.checkout.startCheckout({
      userId,
      idempotencyKey,
      kind: 'ticket',
      goodsId: ticketTypeId,
      findGoods: (transaction) => this.events.findOffer(transaction, ticketTypeId),
      createQuote: (offer) => {
        assertOnSale(offer, this.clock.getTime());
        const { event, ticketType } = offer;
        return {
          ...calculatePrice(ticketType.priceCents * quantity, taxRateBasisPoints),
          description: `${event.name}: ${quantity} × ${ticketType.name}`,
        };
      },
      reserveGoods: async (transaction, { id: purchaseId, expiresAt: heldUntil }) => {
        const request = { ticketTypeId, purchaseId, quantity, heldUntil };
        const heldSeats = await this.fulfilment.reserveSeats(transaction, request);
        if (heldSeats.length < quantity) throw createShortageProblem(heldSeats.length);
        seatsByPurchaseId.set(purchaseId, heldSeats);
      },
    });

    // A repeated request holds nothing new.
    const seats =
      seatsByPurchaseId.get(purchase.id) ??
      (await this.seats.findPurchaseSeats(this.database, purchase.id));
    return {
      purchase: toPurchaseResponse(purchase, timeZone),
      seats,
      isSeatedTogether: seats.every(({ row }) => row === null) || areSeatsAdjacent(seats),
    };
  }
}

function assertOnSale(offer: Offer | undefined, now: Date): asserts offer {
  if (!offer) throw new NotFoundProblem('Ticket type');
  if (!isOnSale(offer.event, now)) {
    throw new ConflictProblem('not_on_sale', 'Tickets for this event are not on sale.');
  }
}

function createShortageProblem(remainingCount: number): ConflictProblem {
  if (remainingCount === 0) return new ConflictProblem('sold_out', 'These tickets just sold out.');
  const remainingText = remainingCount === 1 ? '1 ticket is' : `${remainingCount} tickets are`;
  return new ConflictProblem('not_enough_tickets', `Only ${remainingText} left.`);
}
