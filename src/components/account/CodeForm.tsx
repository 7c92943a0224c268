import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { type SentCode, useVerifyCodeMutation } from '@/hooks/account/useEmailSignIn';
import { getErrorMessage } from '@/services/apiError';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeFormProps {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
  onSignedIn: () => void;
}

export function CodeForm({ sentCode, onCodeSent, onSignedIn }: CodeFormProps): ReactElement {
  const { challengeId, codeLength, email } = sentCode;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCodeMutation();

  function submitCode(digits: string): void {
    verifyCode.mutate({ challengeId, code: digits }, { onSuccess: onSignedIn });
  }

  function changeCode(digits: string): void {
    if (verifyCode.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === codeLength) submitCode(digits);
    else verifyCode.reset();
  }

  return (
    <View className="gap-4">
      <CodeInput
        length={codeLength}
        value={code}
        onChange={changeCode}
        errorMessage={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
      />
      <Button
        label="Sign in"
        onPress={() => submitCode(code)}
        isLoading={verifyCode.isPending}
        disabledReason={code.length < codeLength ? `Enter all ${codeLength} digits` : undefined}
      />
      <ResendCodeButton email={email} onCodeSent={onCodeSent} />
    </View>
  );
}
