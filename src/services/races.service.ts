import type { Race, RaceCalendar, RaceCard, RaceRemindersRequest } from '@/types/racing';
import type { ApiClient } from './apiClient';

export async function getRaceCalendar(api: ApiClient): Promise<RaceCalendar> {
  return (await api.get<RaceCalendar>('/races/calendar')).data;
}

export async function getRaceCard(api: ApiClient, date: string): Promise<RaceCard> {
  return (await api.get<RaceCard>('/races', { params: { date } })).data;
}

export async function getRaceDate(api: ApiClient, raceId: string): Promise<string> {
  return (await api.get<Race>(`/races/${encodeURIComponent(raceId)}`)).data.date;
}

export async function saveRaceReminders(
  api: ApiClient,
  request: RaceRemindersRequest,
): Promise<void> {
  await api.put('/race-reminders', request);
}
