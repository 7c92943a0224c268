import type {
  FoodCheckout,
  FoodCheckoutRequest,
  FoodOrder,
  FoodOrderList,
  Menu,
  Stand,
  StandList,
} from '@/types/food';
import { type ApiClient, withIdempotencyKey } from './apiClient';

export async function listStands(api: ApiClient): Promise<Stand[]> {
  return (await api.get<StandList>('/stands')).data.items;
}

export async function getMenu(api: ApiClient, standId: string): Promise<Menu> {
  return (await api.get<Menu>(`/stands/${encodeURIComponent(standId)}/menu`)).data;
}

export async function startFoodCheckout(
  api: ApiClient,
  body: FoodCheckoutRequest,
  idempotencyKey: string,
): Promise<FoodCheckout> {
  return (await api.post<FoodCheckout>('/orders', body, withIdempotencyKey(idempotencyKey))).data;
}

export async function listOrders(api: ApiClient, cursor: string | null): Promise<FoodOrderList> {
  return (await api.get<FoodOrderList>('/orders', { params: { cursor } })).data;
}

export async function getOrder(api: ApiClient, orderId: string): Promise<FoodOrder> {
  return (await api.get<FoodOrder>(getOrderPath(orderId))).data;
}

export async function cancelOrder(api: ApiClient, orderId: string): Promise<FoodOrder> {
  return (await api.post<FoodOrder>(`${getOrderPath(orderId)}/cancel`, {})).data;
}

function getOrderPath(orderId: string): string {
  return `/orders/${encodeURIComponent(orderId)}`;
}
