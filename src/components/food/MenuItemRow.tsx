import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Stepper } from '@/components/ui/Stepper';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { colors } from '@/constants/tokens';
import {
  type CartQuote,
  getMaxQuantity,
  getQuantity,
  MAX_UNITS_PER_ITEM,
} from '@/domain/food/cart';
import { formatAllergens } from '@/domain/food/menu';
import { formatMoney } from '@/domain/money';
import { useAdapters } from '@/hooks/useDependencies';
import type { MenuItem } from '@/types/food';
import { FoodPicture } from './FoodPicture';

interface MenuItemRowProps {
  item: MenuItem;
  quote: CartQuote;
  minimumAge: number;
  /** Omitted while the cart cannot be changed. */
  onChangeQuantity?: (item: MenuItem, quantity: number) => void;
}

export function MenuItemRow({
  item,
  quote,
  minimumAge,
  onChangeQuantity,
}: MenuItemRowProps): ReactElement {
  const quantity = getQuantity(quote, item);
  const notes = [item.description, formatAllergens(item.allergens)].filter(Boolean).join('\n');
  return (
    <View className="flex-row items-start gap-3 py-3">
      <FoodPicture path={item.imageUrl} isDimmed={!item.available} />
      <View className="flex-1">
        <AppText variant="bodyStrong" color={item.available ? 'primary' : 'tertiary'}>
          {item.name}
        </AppText>
        <WrappingRow className="gap-y-1.5">
          <View accessible className="grow basis-1/2 self-start">
            <AppText variant="label" color="secondary" isTabular>
              {formatMoney(item.priceCents)}
            </AppText>
            {item.ageRestricted && (
              <AppText variant="caption" color="warning">
                {minimumAge}+, ID at pickup
              </AppText>
            )}
            {notes ? (
              <AppText variant="caption" color="tertiary">
                {notes}
              </AppText>
            ) : null}
            {quantity === MAX_UNITS_PER_ITEM && (
              <AppText variant="caption" color="warning">
                Limit of {MAX_UNITS_PER_ITEM} per order
              </AppText>
            )}
          </View>
          {!item.available && <Badge label="Sold out" tone="neutral" />}
          {item.available && onChangeQuantity && (
            <View className="ml-auto">
              <QuantityControl
                itemName={item.name}
                value={quantity}
                max={getMaxQuantity(quote, item)}
                onChange={(newQuantity) => onChangeQuantity(item, newQuantity)}
              />
            </View>
          )}
        </WrappingRow>
      </View>
    </View>
  );
}

interface QuantityControlProps {
  itemName: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

function QuantityControl(props: QuantityControlProps): ReactElement {
  const { haptics } = useAdapters();
  if (props.value > 0) return <Stepper {...props} min={0} />;

  const isDisabled = props.max < 1;
  return (
    <Pressable
      role="button"
      aria-label={`Add one ${props.itemName}`}
      disabled={isDisabled}
      onPress={() => {
        haptics.signalSelection();
        props.onChange(1);
      }}
      className={`h-11 w-11 items-center justify-center rounded-input active:bg-tintBorder ${isDisabled ? 'bg-muted' : 'bg-tint'}`}
    >
      <Plus size={18} color={isDisabled ? colors.borderStrong : colors.brand} />
    </Pressable>
  );
}
