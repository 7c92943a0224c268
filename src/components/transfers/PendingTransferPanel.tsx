import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { formatEmail } from '@/domain/email';
import { formatTransferTime } from '@/domain/transfers';
import { useTicketTransfer } from '@/hooks/transfers/useTransferQueries';
import type { Ticket } from '@/types/tickets';

/** Stands where the entry code would be. */
export function PendingTransferPanel({ ticket }: { ticket: Ticket }): ReactElement {
  const router = useRouter();
  const transfer = useTicketTransfer(ticket.id);
  const { transferExpiresAt } = ticket;
  return (
    <View className="w-full items-center gap-1.5 pt-2">
      <Illustration name="envelope" size={64} />
      <AppText role="heading" variant="title" className="text-center">
        Transfer pending
      </AppText>
      {transfer && (
        <AppText variant="bodyStrong" className="max-w-full text-center">
          To {formatEmail(transfer.toEmail)}
        </AppText>
      )}
      {transferExpiresAt ? (
        <AppText color="secondary" className="text-center">
          They can accept until {formatTransferTime(transferExpiresAt)}. If they don’t, your entry
          code comes back.
        </AppText>
      ) : null}
      {transfer && (
        <Button
          variant="tint"
          label="Show link and QR code"
          onPress={() => router.push(`/transfers/${transfer.id}`)}
          className="mt-2 max-w-full"
        />
      )}
    </View>
  );
}
