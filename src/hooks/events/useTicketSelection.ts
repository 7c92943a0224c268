import { useState } from 'react';
import { getDefaultTicketType, getMaxQuantity, isAvailable } from '@/domain/events';
import { calculatePrice, type Price } from '@/domain/money';
import { useVenueSettingsQuery } from '@/hooks/useVenueSettingsQuery';
import type { TicketType, VenueEvent } from '@/types/events';

export interface TicketSelection {
  ticketType?: TicketType;
  quantity: number;
  /** Undefined until a ticket type is selected and the tax rate is known. */
  price?: Price;
  selectTicketType: (ticketTypeId: string) => void;
  setQuantity: (quantity: number) => void;
}

/** The quantity follows the remaining count down. A selected type that sells out is deselected. */
export function useTicketSelection(event: VenueEvent): TicketSelection {
  const [ticketTypeId, selectTicketType] = useState(getDefaultTicketType(event)?.id);
  const [requestedQuantity, setQuantity] = useState(1);
  const taxRate = useVenueSettingsQuery().data?.taxRateBasisPoints;

  const ticketType = event.ticketTypes.find(
    (type) => type.id === ticketTypeId && isAvailable(type),
  );
  const quantity = Math.min(requestedQuantity, ticketType ? getMaxQuantity(ticketType) : 1);
  const price =
    ticketType && taxRate !== undefined
      ? calculatePrice(ticketType.priceCents * quantity, taxRate)
      : undefined;
  return { ticketType, quantity, price, selectTicketType, setQuantity };
}
