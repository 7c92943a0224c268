import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SECOND_MS } from '@/constants/time';
import { type SentCode, useRequestCodeMutation } from '@/hooks/account/useEmailSignIn';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { getErrorMessage } from '@/services/apiError';

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface ResendCodeButtonProps {
  email: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function ResendCodeButton({ email, onCodeSent }: ResendCodeButtonProps): ReactElement {
  const nowMs = useNow(SECOND_MS);
  const [sentAtMs] = useState(nowMs);
  const requestCode = useRequestCodeMutation();
  const showToast = useToast();

  const remainingSeconds = (sentAtMs + RESEND_DELAY_MS - nowMs) / SECOND_MS;
  if (remainingSeconds > 0) {
    return (
      <AppText variant="label" color="tertiary" isTabular className="py-3.5 text-center">
        You can ask for a new code in {remainingSeconds} s
      </AppText>
    );
  }
  return (
    <Button
      variant="text"
      label="Send a new code"
      isLoading={requestCode.isPending}
      onPress={() =>
        requestCode.mutate(email, {
          onSuccess: onCodeSent,
          onError: (error) => showToast(getErrorMessage(error), 'danger'),
        })
      }
    />
  );
}
