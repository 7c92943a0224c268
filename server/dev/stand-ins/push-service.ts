import { randomUUID } from 'node:crypto';
import { createGunzip } from 'node:zlib';
import type {
  ExpoPushErrorReceipt,
  ExpoPushMessage,
  ExpoPushReceipt,
  ExpoPushTicket,
} from 'expo-server-sdk';
import type { FastifyInstance } from 'fastify';

const DEVICE_NOT_REGISTERED: ExpoPushErrorReceipt = {
  status: 'error',
  message: 'The token is not a registered push notification recipient.',
  details: { error: 'DeviceNotRegistered' },
};

/** The state of a service that answers like Expo's push API. It delivers to no device. */
export class StandInPushService {
  /** Accepted messages by receipt id, oldest first. */
  readonly messages = new Map<string, ExpoPushMessage>();
  /** Tokens that get DeviceNotRegistered, in the ticket or in a later receipt. */
  readonly unregisteredTokens = new Set<string>();
  isAvailable = true;

  findMessages(token: string): ExpoPushMessage[] {
    return [...this.messages.values()].filter(({ to }) => to === token);
  }

  acceptMessage(message: ExpoPushMessage): ExpoPushTicket {
    if (this.unregisteredTokens.has(String(message.to))) return DEVICE_NOT_REGISTERED;
    const id = randomUUID();
    this.messages.set(id, message);
    return { status: 'ok', id };
  }

  getReceipt(receiptId: string): ExpoPushReceipt {
    const token = String(this.messages.get(receiptId)?.to);
    return this.unregisteredTokens.has(token) ? DEVICE_NOT_REGISTERED : { status: 'ok' };
  }
}

export function addPushServiceRoutes(server: FastifyInstance, service: StandInPushService): void {
  server.post<{ Body: ExpoPushMessage[] }>(
    '/--/api/v2/push/send',
    {
      // The SDK compresses a body above 1 KB.
      preParsing: async ({ headers }, _reply, payload) => {
        if (headers['content-encoding'] !== 'gzip') return payload;
        const receivedEncodedLength = Number(headers['content-length']);
        return Object.assign(payload.pipe(createGunzip()), { receivedEncodedLength });
      },
    },
    ({ body }, reply) =>
      service.isAvailable
        ? reply.send({ data: body.map((message) => service.acceptMessage(message)) })
        : reply.status(503).send(),
  );
  server.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body }, reply) =>
    reply.send({ data: Object.fromEntries(body.ids.map((id) => [id, service.getReceipt(id)])) }),
  );
}
