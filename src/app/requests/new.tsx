import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { RequestForm } from '@/components/requests/RequestForm';
import { useQueuedRequests } from '@/hooks/requests/useRequestQueue';

/** `edit` is the idempotency key of a refused request to correct. */
export default function ReportIssueScreen(): ReactElement {
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  const queue = useQueuedRequests();
  const [editedRequest] = useState(() =>
    queue.find(({ idempotencyKey, refusalReason }) => idempotencyKey === edit && refusalReason),
  );
  return <RequestForm editedRequest={editedRequest} />;
}
