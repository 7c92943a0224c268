import { randomUUID } from 'node:crypto';
import type { Clock } from '../../src/config/clock.js';
import type { Receipt } from '../../src/purchases/payment-gateway.js';

export interface PaymentRequest {
  amountCents: number;
  currency: string;
  description: string;
  expiresAt: string;
  returnUrl: string;
}

export interface StandInPayment extends PaymentRequest, Omit<Receipt, 'checkoutUrl'> {
  refundRequestCount: number;
}

/** The state of a payment service that follows docs/payments.md. It is kept in memory. */
export class StandInPaymentGateway {
  readonly payments = new Map<string, StandInPayment>();
  /** `failing` answers the server's calls with 500, and `hanging` never answers them. */
  availability: 'available' | 'failing' | 'hanging' = 'available';

  constructor(private readonly clock: Clock) {}

  createPayment(reference: string, request: PaymentRequest): StandInPayment {
    const payment = this.findPayment(reference) ?? {
      ...request,
      id: `pay_${randomUUID()}`,
      reference,
      status: 'pending',
      refundRequestCount: 0,
    };
    this.payments.set(reference, payment);
    return payment;
  }

  findPayment(reference: string): StandInPayment | undefined {
    const payment = this.payments.get(reference);
    if (payment?.status === 'pending' && new Date(payment.expiresAt) <= this.clock.getTime()) {
      payment.status = 'expired';
    }
    return payment;
  }

  /** Only a pending payment changes. */
  finishPayment(
    reference: string,
    status: 'paid' | 'declined' | 'cancelled',
  ): StandInPayment | undefined {
    const payment = this.findPayment(reference);
    if (payment?.status === 'pending') payment.status = status;
    return payment;
  }

  refundPayment(reference: string): StandInPayment | undefined {
    const payment = this.findPayment(reference);
    if (payment) payment.refundRequestCount += 1;
    if (payment?.status === 'paid') payment.status = 'refunded';
    return payment;
  }
}
