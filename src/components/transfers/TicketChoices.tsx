import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { formatSeat, formatSection } from '@/domain/tickets';
import type { TransferFormValues } from '@/domain/transfers';
import type { Ticket } from '@/types/tickets';

interface TicketChoicesProps {
  control: Control<TransferFormValues>;
  choices: Ticket[];
}

export function TicketChoices({ control, choices }: TicketChoicesProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'ticketIds' });
  const selectedIds = field.value;

  function toggleTicket(ticketId: string): void {
    const otherIds = selectedIds.filter((id) => id !== ticketId);
    field.onChange(selectedIds.includes(ticketId) ? otherIds : [...otherIds, ticketId]);
  }

  return (
    <View className="gap-1.5">
      <AppText variant="labelStrong" color="secondary">
        {choices.length === 1 ? 'Ticket to send' : 'Tickets to send'}
      </AppText>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      <View className="gap-2">
        {choices.map((ticket) => (
          <SelectableRow
            key={ticket.id}
            role="checkbox"
            isSelected={selectedIds.includes(ticket.id)}
            onPress={() => toggleTicket(ticket.id)}
          >
            <View className="flex-1">
              <AppText variant="bodyStrong">{formatSection(ticket.section)}</AppText>
              <AppText variant="label" color="secondary">
                {formatSeat(ticket)}
              </AppText>
            </View>
          </SelectableRow>
        ))}
      </View>
    </View>
  );
}
