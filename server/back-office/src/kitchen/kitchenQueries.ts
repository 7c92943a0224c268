import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, getData } from '../api/api';
import type { Schemas } from '../api/types';

const MAX_PAGE_SIZE = 200;

// The chime must sound while another tab is in front.
const POLLING_OPTIONS = { refetchInterval: 3000, refetchIntervalInBackground: true };

export interface OrderFilter {
  standPoiId: string;
  status?: 'active' | 'finished';
  search?: string;
  perPage?: number;
}

export function useStandsQuery(): UseQueryResult<Schemas['StaffStandList']> {
  const query = { perPage: MAX_PAGE_SIZE };
  return useQuery({
    queryKey: ['kitchen', 'stands'],
    queryFn: () => getData(api.GET('/staff/stands', { params: { query } })),
    ...POLLING_OPTIONS,
  });
}

export function useOrdersQuery(filter: OrderFilter): UseQueryResult<Schemas['StaffFoodOrderList']> {
  const query = { perPage: MAX_PAGE_SIZE, ...filter };
  return useQuery({
    queryKey: ['kitchen', 'orders', query],
    queryFn: () => getData(api.GET('/staff/orders', { params: { query } })),
    ...POLLING_OPTIONS,
  });
}

export function useMenuQuery(standPoiId: string): UseQueryResult<Schemas['Menu']> {
  const path = { id: standPoiId };
  return useQuery({
    queryKey: ['kitchen', 'menu', standPoiId],
    queryFn: () => getData(api.GET('/stands/{id}/menu', { params: { path } })),
    ...POLLING_OPTIONS,
  });
}
