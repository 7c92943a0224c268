import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { UnpaidPurchaseState } from '@/components/checkout/UnpaidPurchaseState';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { usePayment } from '@/hooks/checkout/usePayment';
import { useFoodPayment } from '@/hooks/food/useFoodPayment';

export default function FoodPaymentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const purchaseQuery = useFoodPayment(id);
  const { abandonPurchase } = usePayment();
  const purchase = purchaseQuery.data;
  return (
    <Screen
      title="Your order"
      actions={
        purchase?.state === 'pending' && (
          <Button
            variant="outline"
            label="I didn’t pay"
            onPress={() => void abandonPurchase(purchase).then(() => purchaseQuery.refetch())}
          />
        )
      }
    >
      <UnpaidPurchaseState
        query={purchaseQuery}
        action={{ label: 'Back to cart', onPress: () => router.dismissTo('/food/cart') }}
      />
    </Screen>
  );
}
