import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { PageHeading } from '@/components/ui/PageHeading';
import { Screen } from '@/components/ui/Screen';
import { formatEventSchedule } from '@/domain/events';
import { countCharacters } from '@/domain/text';
import {
  createTransferFormSchema,
  MAX_NOTE_LENGTH,
  type TransferFormValues,
} from '@/domain/transfers';
import { useCreateTransferMutation } from '@/hooks/transfers/useTransferMutations';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useNow } from '@/hooks/useNow';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { getErrorMessage } from '@/services/apiError';
import type { Ticket } from '@/types/tickets';
import { ConfirmTransferDialog } from './ConfirmTransferDialog';
import { TicketChoices } from './TicketChoices';

interface TransferFormProps {
  /** The ticket that the visitor started from. */
  ticket: Ticket;
  /** Their transferable tickets for the same event. */
  choices: Ticket[];
  senderEmail: string;
}

export function TransferForm({ ticket, choices, senderEmail }: TransferFormProps): ReactElement {
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const mutation = useCreateTransferMutation();
  const [reviewedValues, setReviewedValues] = useState<TransferFormValues>();
  const sendTransfer = useSingleFlight((values: TransferFormValues) =>
    mutation.mutateAsync(values).finally(() => setReviewedValues(undefined)),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createTransferFormSchema(senderEmail)),
    defaultValues: { ticketIds: [ticket.id], toEmail: '', note: '' },
  });
  const [toEmail, note] = useWatch({ control, name: ['toEmail', 'note'] });

  const reviewTransfer = handleSubmit((values) => {
    Keyboard.dismiss();
    // A chosen ticket can have left `choices`, such as through a refund.
    const ticketIds = choices.map(({ id }) => id).filter((id) => values.ticketIds.includes(id));
    setReviewedValues({ ...values, ticketIds });
  });

  if (mutation.data) return <Redirect href={`/transfers/${mutation.data.id}`} />;
  return (
    <Screen
      title="Transfer"
      actions={
        <>
          {mutation.error && <Notice tone="danger" message={getErrorMessage(mutation.error)} />}
          <Button
            label="Review transfer"
            onPress={reviewTransfer}
            disabledReason={isOnline ? undefined : 'Transferring needs a connection'}
          />
        </>
      }
    >
      <PageHeading title={ticket.event.name} subtitle={formatEventSchedule(ticket.event, nowMs)} />
      <View className="gap-4">
        <FormTextField
          control={control}
          name="toEmail"
          label="Recipient’s email"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TicketChoices control={control} choices={choices} />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          hint={note ? `${countCharacters(note)} / ${MAX_NOTE_LENGTH}` : 'Optional'}
          placeholder="See you at the paddock!"
          multiline
        />
      </View>
      {reviewedValues && (
        <ConfirmTransferDialog
          values={reviewedValues}
          isSending={mutation.isPending}
          onConfirm={() => sendTransfer(reviewedValues)}
          onCancel={() => setReviewedValues(undefined)}
        />
      )}
      <DiscardGuard
        hasUnsavedInput={Boolean(toEmail || note)}
        message="No tickets have been sent."
      />
    </Screen>
  );
}
