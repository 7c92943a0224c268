import type { TicketList } from '@/types/tickets';
import type { ApiClient } from './apiClient';

export async function listTickets(api: ApiClient): Promise<TicketList['items']> {
  return (await api.get<TicketList>('/tickets')).data.items;
}
