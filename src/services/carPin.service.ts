import type { CarPinChange, CarPinState } from '@/types/map';
import type { ApiClient } from './apiClient';

export async function getCarPin(api: ApiClient): Promise<CarPinState> {
  return (await api.get<CarPinState>('/car-pin')).data;
}

/** Resolves with the latest change that the server knows, which can be another phone's. */
export async function putCarPin(api: ApiClient, change: CarPinChange): Promise<CarPinState> {
  return (await api.put<CarPinState>('/car-pin', change)).data;
}
