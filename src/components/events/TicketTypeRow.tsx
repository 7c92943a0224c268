import Accessibility from 'lucide-react-native/icons/accessibility';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { colors } from '@/constants/tokens';
import { isAvailable } from '@/domain/events';
import { formatShortMoney } from '@/domain/money';
import { joinFacts } from '@/domain/text';
import { formatSection } from '@/domain/tickets';
import type { TicketType } from '@/types/events';

const LOW_STOCK_COUNT = 10;

interface TicketTypeRowProps {
  ticketType: TicketType;
  isOnSale: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function TicketTypeRow({
  ticketType,
  isOnSale,
  ...rowProps
}: TicketTypeRowProps): ReactElement {
  const { name, section, description, isAccessible, priceCents, remaining } = ticketType;
  const isBuyable = isOnSale && isAvailable(ticketType);
  const isLowStock = isBuyable && remaining <= LOW_STOCK_COUNT;
  const stockText = isLowStock
    ? `Only\u00a0${remaining}\u00a0left`
    : `${remaining.toLocaleString('en-US')}\u00a0left`;

  return (
    <SelectableRow {...rowProps} isDisabled={!isBuyable}>
      <WrappingRow className="flex-1 gap-y-1">
        <View className="grow basis-3/5 items-start">
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="label" color={isLowStock ? 'warning' : 'secondary'}>
            {joinFacts(
              !name.includes(section) && formatSection(section),
              description,
              isBuyable && stockText,
            )}
          </AppText>
          {isAccessible && (
            <View className="mt-1 max-w-full flex-row items-center gap-1">
              <View>
                <Accessibility size={16} color={colors.brandPressed} />
              </View>
              <AppText variant="label" color="brandPressed" className="shrink">
                Wheelchair and companion
              </AppText>
            </View>
          )}
        </View>
        {isAvailable(ticketType) ? (
          <AppText variant="headline" isTabular>
            {formatShortMoney(priceCents)}
          </AppText>
        ) : (
          <Badge tone="danger" label="Sold out" />
        )}
      </WrappingRow>
    </SelectableRow>
  );
}
