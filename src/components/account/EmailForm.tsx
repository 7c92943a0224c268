import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod/v3';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { emailSchema } from '@/domain/email';
import { type SentCode, useRequestCodeMutation } from '@/hooks/account/useEmailSignIn';
import { getErrorMessage } from '@/services/apiError';

const formSchema = z.object({ email: emailSchema });

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const requestCode = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) => requestCode.mutate(email, { onSuccess: onCodeSent }));

  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      {requestCode.error && <Notice tone="danger" message={getErrorMessage(requestCode.error)} />}
      <Button label="Email me a code" onPress={submit} isLoading={requestCode.isPending} />
    </View>
  );
}
