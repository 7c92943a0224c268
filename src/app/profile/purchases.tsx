import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { PurchaseCard } from '@/components/account/PurchaseCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { usePurchaseHistoryQuery } from '@/hooks/account/useAccount';
import { useUser } from '@/hooks/account/useSession';

export default function PurchaseHistoryScreen(): ReactElement {
  const router = useRouter();
  const user = useUser();
  const purchasesQuery = usePurchaseHistoryQuery();

  if (!user) {
    return (
      <Screen title="Purchase history">
        <SignedOutState
          illustration="receipt"
          title="See what you’ve bought"
          message="Sign in to see your payments and refunds."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Purchase history" isScrollable={false}>
      <PagedList
        query={purchasesQuery}
        renderItem={(purchase) => <PurchaseCard purchase={purchase} />}
        skeleton={<CardListSkeleton picture="left" />}
        empty={
          <EmptyState
            illustration="receipt"
            title="No purchases yet"
            message="Tickets and food that you pay for appear here."
            action={{ label: 'Browse events', onPress: () => router.push('/events') }}
          />
        }
      />
    </Screen>
  );
}
