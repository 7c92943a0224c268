import { Injectable, Logger } from '@nestjs/common';
import { Agent, request } from 'undici';
import { z } from 'zod';
import { redactError } from '../common/redact-error.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { ProblemException } from '../http/problem.js';
import type { Purchase } from './purchases.table.js';

const RETURN_URL = 'homestretch://payment-return';

const receiptSchema = z.object({
  id: z.string(),
  reference: z.string(),
  amountCents: z.int(),
  currency: z.string(),
  status: z.enum(['pending', 'paid', 'declined', 'cancelled', 'expired', 'refunded']),
  checkoutUrl: z.url({ protocol: /^https?$/ }),
});

export type Receipt = z.infer<typeof receiptSchema>;

class GatewayUnavailableProblem extends ProblemException {
  constructor() {
    super(503, 'payments_unavailable', 'Payments are not responding. Try again in a moment.', 5);
  }
}

/** Client of the venue's payment service. docs/payments.md defines the HTTP contract. */
@Injectable()
export class PaymentGateway {
  private readonly logger = new Logger(PaymentGateway.name);
  private readonly dispatcher = new Agent();

  constructor(@InjectEnvironment() private readonly environment: Environment) {}

  assertConfigured(): void {
    if (this.environment.PAYMENT_GATEWAY_URL) return;
    const detail = 'This track does not take payments in the app yet.';
    throw new ProblemException(503, 'payments_not_configured', detail);
  }

  async createPayment(purchase: Purchase): Promise<Receipt> {
    const receipt = await this.requestReceipt('PUT', purchase.id, {
      amountCents: purchase.totalCents,
      currency: purchase.currency,
      description: purchase.description,
      expiresAt: purchase.expiresAt.toISOString(),
      returnUrl: RETURN_URL,
    });
    if (!receipt) throw new GatewayUnavailableProblem();
    return receipt;
  }

  /** Undefined when the gateway has no payment with this reference. */
  getReceipt(purchaseId: string): Promise<Receipt | undefined> {
    return this.requestReceipt('GET', purchaseId);
  }

  /** Returns the resulting receipt, which is `paid` when the payment completed first. */
  cancelPayment(purchaseId: string): Promise<Receipt | undefined> {
    return this.requestReceipt('POST', `${purchaseId}/cancel`, {});
  }

  /** The gateway refunds a reference once, however often this is called. */
  async refundPayment(purchaseId: string): Promise<void> {
    const receipt = await this.requestReceipt('POST', `${purchaseId}/refund`, {});
    if (receipt?.status !== 'refunded') {
      throw new Error(`Expected status refunded for ${purchaseId}, received ${receipt?.status}`);
    }
  }

  private async requestReceipt(
    method: string,
    path: string,
    body?: object,
  ): Promise<Receipt | undefined> {
    this.assertConfigured();
    const { PAYMENT_GATEWAY_URL, PAYMENT_GATEWAY_API_KEY, PAYMENT_GATEWAY_TIMEOUT_MS } =
      this.environment;
    try {
      // undici's request takes a fraction of the CPU time of fetch.
      const response = await request(`${PAYMENT_GATEWAY_URL}/payments/${path}`, {
        dispatcher: this.dispatcher,
        method,
        headers: {
          Authorization: `Bearer ${PAYMENT_GATEWAY_API_KEY}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(PAYMENT_GATEWAY_TIMEOUT_MS),
      });
      const responseText = await response.body.text();
      const { statusCode } = response;
      if (statusCode === 404) return undefined;
      if (statusCode >= 300) throw new Error(`Gateway answered with status ${statusCode}`);
      return receiptSchema.parse(JSON.parse(responseText));
    } catch (error) {
      this.logger.warn(`${method} /payments/${path} failed: ${redactError(error).message}`);
      throw new GatewayUnavailableProblem();
    }
  }
}
