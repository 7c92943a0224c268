import type { TourVisitChange, TourVisitList } from '@/types/map';
import type { ApiClient } from './apiClient';

export async function listTourVisits(api: ApiClient): Promise<TourVisitList['items']> {
  return (await api.get<TourVisitList>('/tour/visits')).data.items;
}

export async function putTourVisit(
  api: ApiClient,
  poiId: string,
  change: TourVisitChange,
): Promise<void> {
  await api.put(`/tour/visits/${poiId}`, change);
}
