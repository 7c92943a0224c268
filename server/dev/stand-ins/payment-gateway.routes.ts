import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { PaymentRequest, StandInPayment, StandInPaymentGateway } from './payment-gateway.js';

export const PAYMENT_GATEWAY_API_KEY = 'stand-in-gateway-key';

interface PaymentRoute {
  Params: { reference: string };
}

export function addPaymentGatewayRoutes(
  server: FastifyInstance,
  gateway: StandInPaymentGateway,
  publicUrl: string,
): void {
  function sendReceipt(reply: FastifyReply, payment: StandInPayment | undefined): FastifyReply {
    if (!payment) return reply.status(404).send();
    return reply.send({ ...payment, checkoutUrl: `${publicUrl}/checkout/${payment.reference}` });
  }

  async function checkRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    if (gateway.availability === 'hanging') reply.hijack();
    else if (gateway.availability === 'failing') await reply.status(500).send();
    else if (request.headers.authorization !== `Bearer ${PAYMENT_GATEWAY_API_KEY}`) {
      await reply.status(401).send();
    }
  }
  const contractOptions = { onRequest: checkRequest };

  server.put<PaymentRoute & { Body: PaymentRequest }>(
    '/payments/:reference',
    contractOptions,
    ({ params, body }, reply) => sendReceipt(reply, gateway.createPayment(params.reference, body)),
  );
  server.get<PaymentRoute>('/payments/:reference', contractOptions, ({ params }, reply) =>
    sendReceipt(reply, gateway.findPayment(params.reference)),
  );
  server.post<PaymentRoute>('/payments/:reference/cancel', contractOptions, ({ params }, reply) =>
    sendReceipt(reply, gateway.finishPayment(params.reference, 'cancelled')),
  );
  server.post<PaymentRoute>('/payments/:reference/refund', contractOptions, ({ params }, reply) =>
    sendReceipt(reply, gateway.refundPayment(params.reference)),
  );

  // The payer's side, called by the app's stand-in pay sheet.
  server.get<PaymentRoute>('/checkout/:reference', ({ params }, reply) =>
    sendReceipt(reply, gateway.findPayment(params.reference)),
  );
  server.post<PaymentRoute>('/checkout/:reference/pay', ({ params }, reply) =>
    sendReceipt(reply, gateway.finishPayment(params.reference, 'paid')),
  );
  server.post<PaymentRoute>('/checkout/:reference/decline', ({ params }, reply) =>
    sendReceipt(reply, gateway.finishPayment(params.reference, 'declined')),
  );
}
