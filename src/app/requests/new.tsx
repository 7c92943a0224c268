import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { RequestForm } from '@/components/requests/RequestForm';
import { useUser } from '@/hooks/account/useSession';
import { useQueuedRequests } from '@/hooks/requests/useRequestQueue';

/** `edit` is the idempotency key of a refused request to correct. */
export default function ReportIssueScreen(): ReactElement {
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  const accountId = useUser()?.id;
  const queue = useQueuedRequests();
  // Read once, because submitting changes the queue while this screen is still closing.
  const [initial] = useState(() => ({
    accountId,
    request: queue.find(
      ({ idempotencyKey, refusalReason }) => idempotencyKey === edit && refusalReason,
    ),
  }));
  // After a 401, another account must not be able to submit this one's request.
  const editedRequest = accountId === initial.accountId ? initial.request : undefined;
  return <RequestForm key={editedRequest?.idempotencyKey} editedRequest={editedRequest} />;
}
