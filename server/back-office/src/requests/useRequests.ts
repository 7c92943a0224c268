import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { api, getData } from '../api/api';
import type { Schemas } from '../api/types';
import { playSound } from '../sounds/playSound';
import type { StaffRequest } from './requestLabels';

export const REQUESTS_PER_PAGE = 50;
const POLL_INTERVAL_MS = 4000;

export interface RequestFilter {
  status: 'unresolved' | 'resolved';
  search: string;
  page: number;
}

export const INITIAL_FILTER: RequestFilter = { status: 'unresolved', search: '', page: 1 };

export function useRequestList(filter: RequestFilter): UseQueryResult<Schemas['StaffRequestList']> {
  const query = { ...filter, perPage: REQUESTS_PER_PAGE };
  return useQuery({
    queryKey: ['requestList', query],
    queryFn: () => getData(api.GET('/staff/requests', { params: { query } })),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
}

/** Queried apart from the list, so that a request stays on screen after it is resolved. */
export function useRequest(listedRequest: StaffRequest): StaffRequest {
  const { id } = listedRequest;
  return useQuery({
    queryKey: ['request', id],
    queryFn: () => getData(api.GET('/staff/requests/{id}', { params: { path: { id } } })),
    initialData: listedRequest,
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}

/** Sounds once for each open safety request, whatever filter is on screen. */
export function useSafetyAlert(): void {
  const requests = useRequestList(INITIAL_FILTER).data?.items;
  const announcedIds = useRef(new Set<string>());

  useEffect(() => {
    const newRequests = (requests ?? []).filter(
      ({ id, category, status }) =>
        category === 'safety' && status === 'open' && !announcedIds.current.has(id),
    );
    for (const { id } of newRequests) announcedIds.current.add(id);
    if (newRequests.length > 0) playSound('warning');
  }, [requests]);
}
