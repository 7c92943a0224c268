import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useRenameMutation } from '@/hooks/account/useAccount';
import { useToast } from '@/hooks/useToast';
import { getErrorMessage } from '@/services/apiError';

const MAX_NAME_LENGTH = 60;

const formSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter your name')
    .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters`),
});

interface NameDialogProps {
  currentName: string;
  onClose: () => void;
}

export function NameDialog({ currentName, onClose }: NameDialogProps): ReactElement {
  const rename = useRenameMutation();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: currentName },
  });

  const submit = handleSubmit(({ displayName }) =>
    rename.mutate(displayName, {
      onSuccess: () => {
        onClose();
        showToast('Name saved');
      },
    }),
  );

  return (
    <Dialog
      isVisible
      title="Your name"
      message="People see it when you send them tickets."
      action={{ label: 'Save', onPress: submit, isLoading: rename.isPending }}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      {rename.error && <Notice tone="danger" message={getErrorMessage(rename.error)} />}
    </Dialog>
  );
}
