import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PriceLine } from '@/components/ui/PriceLine';
import { RuledRows } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';
import { getMaxQuantity } from '@/domain/events';
import { formatMoney } from '@/domain/money';
import type { TicketSelection } from '@/hooks/events/useTicketSelection';

export function QuantityCard({ selection }: { selection: TicketSelection }): ReactElement | null {
  const { ticketType, quantity, price, setQuantity } = selection;
  if (!ticketType) return null;

  const maxQuantity = getMaxQuantity(ticketType);
  return (
    <Card className="px-4 py-1">
      <RuledRows>
        <ListRow
          title="Tickets"
          subtitle={`${ticketType.isStanding ? 'No assigned seats' : 'Best available'}, up to ${maxQuantity}`}
          trailing={
            <Stepper
              itemName="ticket"
              value={quantity}
              min={1}
              max={maxQuantity}
              onChange={setQuantity}
            />
          }
        />
        {price && (
          <View className="gap-0.5 py-3">
            <PriceLine
              label={`${quantity} × ${formatMoney(ticketType.priceCents)}`}
              cents={price.subtotalCents}
            />
            <PriceLine label="Tax" cents={price.taxCents} />
          </View>
        )}
      </RuledRows>
    </Card>
  );
}
