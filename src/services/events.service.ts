import type { EventList, VenueEvent } from '@/types/events';
import type { ApiClient } from './apiClient';

export async function listEvents(api: ApiClient): Promise<VenueEvent[]> {
  return (await api.get<EventList>('/events')).data.items;
}

export async function getEvent(api: ApiClient, eventId: string): Promise<VenueEvent> {
  return (await api.get<VenueEvent>(`/events/${encodeURIComponent(eventId)}`)).data;
}
