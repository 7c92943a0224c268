import type { Horse, HorseSummary, Leaderboard } from '@/types/racing';
import type { ApiClient } from './apiClient';

export async function listContenders(api: ApiClient): Promise<HorseSummary[]> {
  return (await api.get<Leaderboard>('/horses')).data.items;
}

export async function getHorse(api: ApiClient, horseId: string): Promise<Horse> {
  return (await api.get<Horse>(`/horses/${encodeURIComponent(horseId)}`)).data;
}
