import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { getErrorMessage, getProblemCode } from '@/services/apiError';

const NEXT_STEP_BY_CODE: Record<string, { label: string; href: Href }> = {
  active_tickets: { label: 'View my tickets', href: '/tickets' },
  active_order: { label: 'View my orders', href: '/food/orders' },
};

interface DeletionRefusalDialogProps {
  error: Error;
  onClose: () => void;
}

export function DeletionRefusalDialog({
  error,
  onClose,
}: DeletionRefusalDialogProps): ReactElement {
  const router = useRouter();
  const nextStep = NEXT_STEP_BY_CODE[getProblemCode(error) ?? ''];

  function continueToNextStep(): void {
    onClose();
    if (nextStep) router.dismissTo(nextStep.href);
  }

  return (
    <Dialog
      isVisible
      illustration="warning"
      title="We can’t delete your account yet"
      message={getErrorMessage(error)}
      action={{ label: nextStep?.label ?? 'OK', onPress: continueToNextStep }}
      cancelLabel={nextStep ? 'Close' : null}
      onCancel={onClose}
    />
  );
}
