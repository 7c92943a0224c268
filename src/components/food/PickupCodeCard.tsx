import Check from 'lucide-react-native/icons/check';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/tokens';
import { describeOrder, getOrderStatus } from '@/domain/food/orders';
import { joinFacts } from '@/domain/text';
import { useNow } from '@/hooks/useNow';
import type { FoodOrder } from '@/types/food';
import { FoodPicture } from './FoodPicture';

const CODE_STYLE = { fontSize: 56, lineHeight: 66, letterSpacing: 6 };

export function PickupCodeCard({ order }: { order: FoodOrder }): ReactElement {
  const { pickupCode, stand, lines } = order;
  const nowMs = useNow();
  const isReady = order.state === 'ready';
  return (
    <Card isFeatured className="">
      <View className={isReady ? 'bg-success' : 'bg-brand'}>
        {!isReady && <BrandGradient />}
        <View className="flex-row items-center gap-3 px-5 py-4">
          <View className="flex-1 gap-0.5">
            <AppText role="heading" variant="title" color="inverse">
              {getOrderStatus(order).headline}
            </AppText>
            <AppText variant="label" color="inverse" isTabular>
              {describeOrder(order, nowMs)}
            </AppText>
          </View>
          <FoodPicture path={lines[0]?.imageUrl ?? null} />
        </View>
      </View>
      <View className="items-center gap-1 px-4 py-5">
        <AppText variant="overline" color="tertiary">
          Pickup code
        </AppText>
        <AppText
          variant="display"
          aria-label={Array.from(pickupCode).join(' ')}
          maxFontSizeMultiplier={1.1}
          style={CODE_STYLE}
        >
          {pickupCode}
        </AppText>
        <Badge label="Works without signal" tone="success" icon={Check} />
      </View>
      <PickupNote
        icon={<MapPin size={18} color={colors.brand} />}
        text={joinFacts(stand.name, `Level ${stand.level}`)}
      />
      {order.requiresId && (
        <PickupNote
          icon={<IdCard size={18} color={colors.warning} />}
          text="Bring a photo ID to pick up"
        />
      )}
    </Card>
  );
}

function PickupNote({ icon, text }: { icon: ReactNode; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 border-t border-divider px-5 py-3">
      {icon}
      <AppText variant="bodyStrong" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
