import { type Backend, createEmailAddress } from './Backend';

/** Buys two tickets as a new visitor and sends them to `toEmail`, through the API. */
export async function sendTransfer(backend: Backend, toEmail: string, note?: string) {
  const senderEmail = createEmailAddress();
  const tickets = await backend.buyTickets(senderEmail, 'Twilight Stakes', 2);
  const senderApi = await backend.signIn(senderEmail);
  const ticketIds = tickets.map(({ id }: { id: string }) => id);
  const { data: transfer } = await senderApi.post('/transfers', { ticketIds, toEmail, note });
  return { transfer, ticketIds, senderEmail, senderApi };
}
