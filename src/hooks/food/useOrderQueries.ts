import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS, STALE_TIME_MS } from '@/constants/time';
import { isOrderActive, isOrderChanging } from '@/domain/food/orders';
import {
  useAccountQuery,
  useAccountQueryKey,
  useRefreshAccountQuery,
} from '@/hooks/account/useAccountQuery';
import { useUser } from '@/hooks/account/useSession';
import { useDependencies } from '@/hooks/useDependencies';
import {
  getPagedItems,
  type PagedData,
  type PagedQuery,
  usePagedQuery,
} from '@/hooks/usePagedQuery';
import { usePolling } from '@/hooks/usePolling';
import { useToast } from '@/hooks/useToast';
import { getErrorMessage } from '@/services/apiError';
import { cancelOrder, getOrder, listOrders } from '@/services/food.service';
import type { FoodOrder } from '@/types/food';

const ORDER_POLL_INTERVAL_MS = 3 * SECOND_MS;
const LIST_POLL_INTERVAL_MS = 4 * SECOND_MS;
const ORDERS_QUERY_KEY = ['foodOrders'];

/** Newest first. It polls only while an order is active. */
export function useOrdersQuery(): PagedQuery<FoodOrder> {
  const { api, stores } = useDependencies();
  const getPollInterval = usePolling(LIST_POLL_INTERVAL_MS);
  return usePagedQuery<FoodOrder>({
    queryKey: useAccountQueryKey(ORDERS_QUERY_KEY),
    enabled: useUser() !== null,
    queryFn: async ({ pageParam }) => {
      const page = await listOrders(api, pageParam);
      // A payment can complete after the app was closed over its pay sheet.
      for (const { id } of page.items) stores.cartStore.getState().finishPayment(id, true);
      return page;
    },
    refetchInterval: (query) =>
      getPagedItems(query.state.data).some(isOrderActive) && getPollInterval(query),
    meta: { isPersisted: true },
  });
}

export function useOrderQuery(orderId: string): UseQueryResult<FoodOrder> {
  const { api, queryClient } = useDependencies();
  const listState = queryClient.getQueryState<PagedData<FoodOrder>>(
    useAccountQueryKey(ORDERS_QUERY_KEY),
  );
  const getPollInterval = usePolling(ORDER_POLL_INTERVAL_MS);
  return useAccountQuery({
    queryKey: [...ORDERS_QUERY_KEY, orderId],
    queryFn: () => getOrder(api, orderId),
    initialData: getPagedItems(listState?.data).find(({ id }) => id === orderId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    staleTime: STALE_TIME_MS.live,
    refetchInterval: (query) =>
      query.state.data !== undefined && isOrderChanging(query.state.data) && getPollInterval(query),
    meta: { isPersisted: true },
  });
}

export function useRefreshOrders(): () => Promise<void> {
  return useRefreshAccountQuery(ORDERS_QUERY_KEY);
}

export function useCancelOrder(orderId: string): UseMutationResult<FoodOrder, Error, void> {
  const { api } = useDependencies();
  const refreshOrders = useRefreshOrders();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => cancelOrder(api, orderId),
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
    onSettled: refreshOrders,
  });
}
