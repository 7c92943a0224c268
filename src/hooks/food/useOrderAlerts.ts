import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getOrderStatus } from '@/domain/food/orders';
import { useNotificationPrimer } from '@/hooks/notifications/useNotificationPrimer';
import { useAdapters } from '@/hooks/useDependencies';
import type { FoodOrder } from '@/types/food';
import { useRefreshOrders } from './useOrderQueries';

/** Offers the ready alert for a placed order, and signals each state change while it is shown. */
export function useOrderAlerts(order: FoodOrder): void {
  const { state } = order;
  const { haptics } = useAdapters();
  const { offerNotifications } = useNotificationPrimer();
  const refreshOrders = useRefreshOrders();
  const previousState = useRef(state);

  const signalStateChange = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(getOrderStatus(order).headline);
    if (state === 'ready') haptics.signalSuccess();
    void refreshOrders();
  });

  useEffect(() => {
    if (state !== previousState.current) signalStateChange();
    previousState.current = state;
  }, [state]);

  useEffect(() => {
    if (state === 'placed')
      void offerNotifications('We’ll tell you the moment your order is ready.');
  }, [offerNotifications, state]);
}
