import { formatVenueTime } from '../common/venue-time.js';
import { getMediaPath } from '../media/media-path.js';
import type { OrderResponse } from './orders.dto.js';
import type { OrderDetails } from './orders.repository.js';

export function toOrderResponse(
  { order, stand, purchase }: OrderDetails,
  timeZone: string,
): OrderResponse {
  const formatOptionalTime = (time: Date | null): string | null =>
    time && formatVenueTime(time, timeZone);
  const refund = { reason: purchase.refundReason ?? '', isSent: purchase.settledAt !== null };
  return {
    id: order.id,
    number: order.number,
    state: order.state,
    pickupCode: order.pickupCode,
    stand,
    lines: order.lines.map((line) => ({ ...line, imageUrl: getMediaPath(line.imageId) })),
    requiresId: order.lines.some(({ ageRestricted }) => ageRestricted),
    taxCents: purchase.taxCents,
    totalCents: purchase.totalCents,
    refund: purchase.state === 'refunded' ? refund : null,
    placedAt: formatVenueTime(order.placedAt, timeZone),
    estimatedReadyAt: formatVenueTime(order.estimatedReadyAt, timeZone),
    preparingAt: formatOptionalTime(order.preparingAt),
    readyAt: formatOptionalTime(order.readyAt),
    collectedAt: formatOptionalTime(order.collectedAt),
    cancelledAt: formatOptionalTime(order.cancelledAt),
  };
}
