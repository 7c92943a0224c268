import type { Tone } from '@/constants/tokens';
import type { FoodOrder } from '@/types/food';
import { formatMoney } from '../money';
import { formatTime } from '../venueTime';

export const ORDER_STEP_COUNT = 4;

interface OrderStatus {
  label: string;
  tone: Tone;
  headline: string;
  /** How many of the ORDER_STEP_COUNT steps are reached. */
  stepCount: number;
}

interface OrderStep {
  label: string;
  isReached: boolean;
  time?: string;
}

const STATUS_BY_STATE: Record<FoodOrder['state'], OrderStatus> = {
  placed: { label: 'Placed', tone: 'brand', headline: 'Your order is in', stepCount: 1 },
  preparing: {
    label: 'Preparing',
    tone: 'warning',
    headline: 'Your order is being prepared',
    stepCount: 2,
  },
  ready: { label: 'Ready', tone: 'success', headline: 'Your order is ready', stepCount: 3 },
  collected: { label: 'Collected', tone: 'neutral', headline: 'Enjoy your order', stepCount: 4 },
  cancelled: {
    label: 'Cancelled',
    tone: 'danger',
    headline: 'Nothing to pick up',
    stepCount: 0,
  },
};

export function getOrderStatus({ state }: FoodOrder): OrderStatus {
  return STATUS_BY_STATE[state];
}

export function isOrderActive({ state }: FoodOrder): boolean {
  return state !== 'collected' && state !== 'cancelled';
}

/** True while the state or the refund can still change without staff undoing a step. */
export function isOrderChanging(order: FoodOrder): boolean {
  return isOrderActive(order) || order.refund?.isSent === false;
}

/** What happens next, or what became of the money. */
export function describeOrder(order: FoodOrder, nowMs: number): string {
  const { state, refund, stand, estimatedReadyAt } = order;
  if (refund) {
    const total = formatMoney(order.totalCents);
    const refundText = refund.isSent
      ? `${total} was refunded to your card.`
      : `Your refund of ${total} is on its way.`;
    return `${refund.reason} ${refundText}`;
  }
  if (state === 'cancelled') return 'It was not collected by the end of the day.';
  if (state === 'collected') return `Picked up at ${stand.name}.`;
  if (state === 'ready') return 'Skip the line and show your code.';
  const isDue = Date.parse(estimatedReadyAt) <= nowMs;
  return isDue ? 'It should be ready soon.' : `Ready around ${formatTime(estimatedReadyAt)}.`;
}

export function getOrderSteps(order: FoodOrder): OrderStep[] {
  const steps = [
    createStep('Order placed', order.placedAt),
    createStep('Being prepared', order.preparingAt),
    createStep('Ready for pickup', order.readyAt),
    createStep('Picked up', order.collectedAt),
  ];
  if (order.state === 'cancelled') {
    return [
      ...steps.filter(({ isReached }) => isReached),
      createStep('Order cancelled', order.cancelledAt),
    ];
  }
  // Staff can skip a step, which then has no time.
  const { stepCount } = getOrderStatus(order);
  return steps.map((step, index) => ({ ...step, isReached: index < stepCount }));
}

function createStep(label: string, timestamp: string | null): OrderStep {
  return {
    label,
    isReached: timestamp !== null,
    time: timestamp ? formatTime(timestamp) : undefined,
  };
}
