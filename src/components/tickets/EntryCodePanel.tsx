import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { SECOND_MS } from '@/constants/time';
import { ENTRY_CODE_WINDOW_MS, getWindowRemainingMs } from '@/domain/entryCode';
import { useEntryCode } from '@/hooks/tickets/useEntryCode';
import { useRefreshTickets } from '@/hooks/tickets/useTicketsQuery';
import { useNow } from '@/hooks/useNow';

const MAX_CODE_SIZE = 220;
// On a short phone the whole code must fit above the action bar without scrolling.
const CODE_SHARE_OF_HEIGHT = 0.29;

interface EntryCodePanelProps {
  ticketId: string;
  /** Receives the distance from the top of the parent to the foot of the code. */
  onCodeLayout: (bottom: number) => void;
}

export function EntryCodePanel({ ticketId, onCodeLayout }: EntryCodePanelProps): ReactElement {
  const codeQuery = useEntryCode(ticketId);
  const refreshTickets = useRefreshTickets();
  const size = Math.min(
    MAX_CODE_SIZE,
    Math.round(useWindowDimensions().height * CODE_SHARE_OF_HEIGHT),
  );

  if (codeQuery.isError) {
    return (
      <View className="px-4">
        <EmptyState
          illustration="key"
          title="The code isn’t on this phone yet"
          message="Connect once to load it. Gate staff can also find your ticket by email."
          action={{
            label: 'Retry',
            onPress: () => refreshTickets().then(() => codeQuery.refetch()),
          }}
        />
      </View>
    );
  }
  return (
    <>
      {/* The white card around the code is its quiet zone. */}
      <View
        accessible={codeQuery.isSuccess}
        role={codeQuery.isSuccess ? 'img' : undefined}
        aria-label={codeQuery.isSuccess ? 'Entry code' : undefined}
        style={{ width: size, height: size }}
        onLayout={({ nativeEvent: { layout } }) => onCodeLayout(layout.y + layout.height)}
        className="mb-6 mt-4 self-center"
      >
        {codeQuery.isSuccess && <QRCode value={codeQuery.data} size={size} ecl="M" />}
      </View>
      <View className="items-center gap-3 px-4 pb-[18px]">
        <CodeCountdown width={size} />
        <Badge tone="success" icon={Check} label="Works without signal" />
      </View>
    </>
  );
}

function CodeCountdown({ width }: { width: number }): ReactElement {
  const remainingMs = getWindowRemainingMs(useNow(SECOND_MS));
  return (
    <View className="items-center gap-2">
      <View style={{ width }} className="h-1 overflow-hidden rounded-full bg-tintBorder">
        <View
          style={{ width: (width * remainingMs) / ENTRY_CODE_WINDOW_MS }}
          className="h-1 bg-brand"
        />
      </View>
      <AppText variant="label" color="secondary" isTabular>
        New code in {remainingMs / SECOND_MS} s
      </AppText>
    </View>
  );
}
