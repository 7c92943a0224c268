import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { formatMoney } from '@/domain/money';
import { useUser } from '@/hooks/account/useSession';
import { getErrorKind } from '@/services/apiError';
import type { Purchase } from '@/types/api';

interface UnpaidPurchaseStateProps {
  query: UseQueryResult<Purchase>;
  /** Leads back to shopping after a failure or a refund. */
  action: ButtonProps;
}

/** Every state of a purchase confirmation except `paid`, for any kind of purchase. */
export function UnpaidPurchaseState({ query, action }: UnpaidPurchaseStateProps): ReactElement {
  const user = useUser();
  const purchase = query.data;
  if (!user) {
    return (
      <SignedOutState
        illustration="receipt"
        title="Sign in to see this order"
        message="Don’t pay again. If you paid, it’s in the account that you ordered with."
      />
    );
  }
  if (purchase?.state === 'refunded') {
    return (
      <EmptyState
        illustration="receipt"
        title={`We’re refunding ${formatMoney(purchase.totalCents)}`}
        message={`${purchase.refundReason} The money goes back to the card you paid with.`}
        action={action}
      />
    );
  }
  if (purchase?.state === 'failed') {
    const isExpired = purchase.failureReason === 'expired';
    return (
      <EmptyState
        illustration="warning"
        title={isExpired ? 'Checkout timed out' : 'The payment didn’t go through'}
        message="Nothing was bought. You can start again."
        action={action}
      />
    );
  }
  if (getErrorKind(query.error) === 'refused') {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.isError) {
    return (
      <EmptyState
        illustration="satelliteAntenna"
        title="We couldn’t confirm your payment yet"
        message="Don’t pay again. If you paid, your order completes by itself and shows up once you’re connected."
        action={{ label: 'Check again', onPress: query.refetch, isLoading: query.isFetching }}
      />
    );
  }
  return (
    <EmptyState
      illustration="hourglass"
      title="Confirming your payment"
      message="This usually takes a moment. It’s safe to leave this screen."
    />
  );
}
