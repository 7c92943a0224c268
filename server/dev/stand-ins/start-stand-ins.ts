import cors from '@fastify/cors';
import Fastify from 'fastify';
import getPort from 'get-port';
import type { Clock } from '../../src/config/clock.js';
import type { EnvironmentVariables } from '../../src/config/environment.js';
import { StandInIdentityProvider } from './identity-provider.js';
import { addIdentityProviderRoutes } from './identity-provider.routes.js';
import { MailInbox, type ReceivedMail } from './mail-inbox.js';
import { StandInPaymentGateway } from './payment-gateway.js';
import { addPaymentGatewayRoutes, PAYMENT_GATEWAY_API_KEY } from './payment-gateway.routes.js';
import { addPushServiceRoutes, StandInPushService } from './push-service.js';
import { addWagerPartnerRoutes } from './wager-partner.js';

export interface StandInOptions {
  clock: Clock;
  /** The address that the app's device reaches this machine at. Defaults to loopback. */
  publicHost?: string;
  /** An omitted port is any free one. */
  httpPort?: number;
  mailWebPort?: number;
  onMail?: (mail: ReceivedMail) => void;
}

export interface StandIns {
  url: string;
  identityProvider: StandInIdentityProvider;
  mailInbox: MailInbox;
  paymentGateway: StandInPaymentGateway;
  pushService: StandInPushService;
  /** The settings that point the server at these stand-ins. */
  variables: EnvironmentVariables;
  stop: () => Promise<void>;
}

/** Starts a local replacement for each outside service. */
export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  const mailInbox = new MailInbox({
    smtpPort: await getPort(),
    webPort: options.mailWebPort ?? (await getPort()),
    onMail: options.onMail,
  });
  await mailInbox.start();

  const port = options.httpPort ?? (await getPort());
  const url = `http://${options.publicHost ?? '127.0.0.1'}:${port}`;
  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors);

  const paymentGateway = new StandInPaymentGateway(options.clock);
  addPaymentGatewayRoutes(server, paymentGateway, url);

  const pushService = new StandInPushService();
  addPushServiceRoutes(server, pushService);
  addWagerPartnerRoutes(server);

  const host = options.publicHost ? '0.0.0.0' : '127.0.0.1';
  const identityProvider = new StandInIdentityProvider(url);
  const identityVariables = await identityProvider.start(host);
  addIdentityProviderRoutes(server, identityProvider);

  await server.listen({ port, host });
  return {
    url,
    identityProvider,
    mailInbox,
    paymentGateway,
    pushService,
    variables: {
      ...identityVariables,
      AUTH_SECRET: 'development-secret-for-local-use-only',
      SMTP_URL: mailInbox.smtpUrl,
      MAIL_FROM: 'Homestretch <tickets@larkspur-downs.example>',
      PAYMENT_GATEWAY_URL: `http://127.0.0.1:${port}`,
      PAYMENT_GATEWAY_API_KEY,
      EXPO_PUSH_URL: `http://127.0.0.1:${port}`,
    },
    stop: async () => {
      await server.close();
      await identityProvider.stop();
      await mailInbox.stop();
    },
  };
}
