import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { type AxiosInstance, create } from 'axios';

export interface BackendAddresses {
  apiUrl: string;
  standInUrl: string;
  mailUrl: string;
  databaseUrl: string;
}

interface Mail {
  id: string;
  subject: string;
  text: string;
  html: string;
  to: { address: string }[];
}

export function createEmailAddress(): string {
  return `visitor-${randomUUID().slice(0, 8)}@example.com`;
}

/** The real server on a seeded database, shared by the tests of one worker. */
export class Backend {
  readonly guestApi: AxiosInstance;

  constructor(readonly addresses: BackendAddresses) {
    this.guestApi = this.createApi();
  }

  /** Signs in through the emailed code. */
  async signIn(email: string): Promise<AxiosInstance> {
    let challengeId = '';
    const code = await this.receiveSignInCode(email, async () => {
      ({ challengeId } = (await this.guestApi.post('/auth/code', { email })).data);
    });
    const { data } = await this.guestApi.post('/auth/verify', { challengeId, code });
    return this.createApi(data.token);
  }

  async receiveSignInCode(email: string, requestCode: () => Promise<void>): Promise<string> {
    const mail = await this.receiveMail(email, /is your Homestretch code/, requestCode);
    return mail.subject.replace(/\D/g, '');
  }

  /** Runs `action`, and returns the mail that it causes. */
  async receiveMail(email: string, subject: RegExp, action: () => Promise<unknown>): Promise<Mail> {
    const earlierIds = new Set((await this.listMail(email)).map(({ id }) => id));
    await action();
    let newMail: Mail | undefined;
    await expect(async () => {
      const mail = await this.listMail(email);
      newMail = mail.find((each) => !earlierIds.has(each.id) && subject.test(each.subject));
      expect(newMail).toBeDefined();
    }).toPass({ intervals: [100, 250], timeout: 30_000 });
    return newMail as Mail;
  }

  async findEvent(name: string) {
    const { data } = await this.guestApi.get('/events');
    return data.items.find((event: { name: string }) => event.name === name);
  }

  /** Buys through the API and the stand-in gateway, and returns the buyer's tickets. */
  async buyTickets(email: string, eventName: string, quantity = 1, typeName = 'Grandstand 114') {
    const api = await this.signIn(email);
    const { ticketTypes } = await this.findEvent(eventName);
    const ticketType = ticketTypes.find(({ name }: { name: string }) => name === typeName);
    const { data } = await api.post('/purchases', { ticketTypeId: ticketType.id, quantity });
    await fetch(`${data.purchase.checkoutUrl}/pay`, { method: 'POST' });
    await api.post(`/purchases/${data.purchase.id}/confirm`, {});
    return (await api.get('/tickets')).data.items;
  }

  private async listMail(email: string): Promise<Mail[]> {
    const mail: Mail[] = await (await fetch(`${this.addresses.mailUrl}/api/email`)).json();
    return mail.filter(({ to }) => to.some(({ address }) => address === email));
  }

  private createApi(token?: string): AxiosInstance {
    const api = create({ baseURL: this.addresses.apiUrl, proxy: false });
    api.interceptors.request.use((config) => {
      config.headers['Idempotency-Key'] ??= randomUUID();
      if (token) config.headers.Authorization = `Bearer ${token}`;
      return config;
    });
    return api;
  }
}
