import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useDeleteQueuedRequest } from '@/hooks/requests/useRequestQueue';
import type { QueuedRequest } from '@/types/requests';

export function QueuedRequestActions({ request }: { request: QueuedRequest }): ReactElement {
  const router = useRouter();
  const deleteQueuedRequest = useDeleteQueuedRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  // A waiting request may have arrived with its response lost, and the server would ignore an edit.
  const isEditable = request.refusalReason !== null;

  function deleteRequest(): void {
    setIsConfirming(false);
    deleteQueuedRequest(request);
    router.dismissTo('/requests');
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="outline"
        label="Delete"
        onPress={() => setIsConfirming(true)}
        className="grow"
      />
      {isEditable && (
        <Button
          label="Edit and resend"
          onPress={() =>
            router.push({ pathname: '/requests/new', params: { edit: request.idempotencyKey } })
          }
          className="grow-[4]"
        />
      )}
      <Dialog
        isVisible={isConfirming}
        title="Delete this request?"
        message="It will be removed from this phone, and not sent again."
        action={{ label: 'Delete request', variant: 'danger', onPress: deleteRequest }}
        cancelLabel="Keep it"
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
