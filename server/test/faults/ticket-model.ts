import { HOUR_MS, MINUTE_MS } from '../../src/common/time.js';

const HOLD_DURATION_MS = 10 * MINUTE_MS;
const TRANSFER_DURATION_MS = 72 * HOUR_MS;

export interface ModelPurchase {
  id: string;
  buyerIndex: number;
  quantity: number;
  expiresAt: number;
  state: 'pending' | 'failed' | 'paid' | 'refunded';
  isCharged: boolean;
  /** True once the server has cancelled the payment at the gateway. */
  isPaymentClosed: boolean;
}

interface ModelTicket {
  id: string;
  purchaseId: string;
  ownerIndex: number;
  state: 'active' | 'used' | 'void';
  transfer?: ModelTransfer;
}

interface ModelTransfer {
  id: string;
  senderIndex: number;
  recipientIndex: number;
  expiresAt: number;
  state: 'pending' | 'accepted' | 'cancelled';
}

/** The sale rules of one ticket type, without a database. Times are elapsed milliseconds. */
export class TicketModel {
  readonly purchases: ModelPurchase[] = [];
  readonly tickets: ModelTicket[] = [];
  readonly transfers: ModelTransfer[] = [];
  now = 0;

  constructor(private readonly capacity: number) {}

  /** The hold of `buyerIndex` counts as free, because a new checkout replaces it. */
  countFreeSeats(buyerIndex?: number): number {
    const heldCount = this.purchases
      .filter((purchase) => this.isHoldingSeats(purchase) && purchase.buyerIndex !== buyerIndex)
      .reduce((sum, { quantity }) => sum + quantity, 0);
    return this.capacity - heldCount - this.tickets.filter(({ state }) => state !== 'void').length;
  }

  addPurchase(id: string, buyerIndex: number, quantity: number): ModelPurchase {
    for (const earlier of this.purchases) {
      if (earlier.buyerIndex === buyerIndex) this.cancelPurchase(earlier);
    }
    const purchase: ModelPurchase = {
      id,
      buyerIndex,
      quantity,
      expiresAt: this.now + HOLD_DURATION_MS,
      state: 'pending',
      isCharged: false,
      isPaymentClosed: false,
    };
    this.purchases.push(purchase);
    return purchase;
  }

  cancelPurchase(purchase: ModelPurchase): void {
    if (purchase.state === 'pending') purchase.state = 'failed';
  }

  chargePurchase(purchase: ModelPurchase): void {
    if (!purchase.isPaymentClosed && this.now < purchase.expiresAt) purchase.isCharged = true;
  }

  confirmPurchase(purchase: ModelPurchase): void {
    if (purchase.state === 'paid' || purchase.state === 'refunded') return;
    const isHoldingSeats = this.isHoldingSeats(purchase);
    if (purchase.isCharged) {
      const hasSeats = isHoldingSeats || this.countFreeSeats() >= purchase.quantity;
      purchase.state = hasSeats ? 'paid' : 'refunded';
    } else if (!isHoldingSeats) {
      purchase.state = 'failed';
      purchase.isPaymentClosed = true;
    }
  }

  refundPurchase(purchase: ModelPurchase): void {
    if (purchase.state !== 'paid') return;
    purchase.state = 'refunded';
    for (const ticket of this.tickets) {
      if (ticket.purchaseId === purchase.id && ticket.state === 'active') ticket.state = 'void';
    }
  }

  addTransfer(id: string, ticket: ModelTicket, recipientIndex: number): void {
    const senderIndex = ticket.ownerIndex;
    const expiresAt = this.now + TRANSFER_DURATION_MS;
    ticket.transfer = { id, senderIndex, recipientIndex, expiresAt, state: 'pending' };
    this.transfers.push(ticket.transfer);
  }

  /** Changes nothing once the transfer has ended. */
  closeTransfer(transfer: ModelTransfer, state: 'accepted' | 'cancelled'): void {
    const ticket = this.tickets.find((candidate) => candidate.transfer === transfer);
    if (!ticket || this.getTicketState(ticket) !== 'transfer_pending') return;
    transfer.state = state;
    if (state === 'accepted') ticket.ownerIndex = transfer.recipientIndex;
  }

  getTicketState({ state, transfer }: ModelTicket) {
    const hasOpenTransfer = transfer?.state === 'pending' && this.now < transfer.expiresAt;
    return state === 'active' && hasOpenTransfer ? 'transfer_pending' : state;
  }

  private isHoldingSeats({ state, expiresAt }: ModelPurchase): boolean {
    return state === 'pending' && this.now < expiresAt;
  }
}
