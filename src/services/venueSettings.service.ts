import type { VenueSettings } from '@/types/api';
import type { ApiClient } from './apiClient';

export async function getVenueSettings(api: ApiClient): Promise<VenueSettings> {
  return (await api.get<VenueSettings>('/venue/settings')).data;
}
