import { Injectable } from '@nestjs/common';
import { FoodFulfilment } from '../food/food-fulfilment.js';
import type { Fulfilment } from '../purchases/fulfilment.js';
import type { PurchaseKind } from '../purchases/purchases.table.js';
import { TicketFulfilment } from '../tickets/ticket-fulfilment.js';

@Injectable()
export class FulfilmentRegistry {
  private readonly fulfilmentByKind: Record<PurchaseKind, Fulfilment>;

  constructor(ticket: TicketFulfilment, food: FoodFulfilment) {
    this.fulfilmentByKind = { ticket, food };
  }

  getFulfilment(kind: PurchaseKind): Fulfilment {
    return this.fulfilmentByKind[kind];
  }
}
