import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Card } from '@/components/ui/Card';
import { StatRow } from '@/components/ui/StatRow';
import { RACEHORSE_SILHOUETTE } from '@/constants/illustrations';
import { colors } from '@/constants/tokens';
import { joinFacts } from '@/domain/text';
import { getTicketStatus } from '@/domain/tickets';
import { formatDate, formatTime } from '@/domain/venueTime';
import { useNow } from '@/hooks/useNow';
import type { Ticket } from '@/types/tickets';
import { EntryCodePanel } from './EntryCodePanel';
import { InactiveTicketPanel } from './InactiveTicketPanel';

interface TicketCardProps {
  ticket: Ticket;
  /** Only the pages that a swipe can reveal compute a code. */
  isNearViewport: boolean;
  onCodeLayout: (bottom: number) => void;
}

export function TicketCard({
  ticket,
  isNearViewport,
  onCodeLayout,
}: TicketCardProps): ReactElement {
  const status = getTicketStatus(ticket, useNow());
  const { section, row, seat } = ticket;
  const seatStats =
    row && seat
      ? [
          { label: 'Row', value: row },
          { label: 'Seat', value: seat },
        ]
      : [{ label: 'Admission', value: 'Standing' }];

  return (
    <Card isFeatured className="grow">
      <TicketHeader ticket={ticket} />
      <StatRow stats={[{ label: 'Section', value: section }, ...seatStats]} />
      <Perforation />
      {status !== 'active' && (
        <View className="grow justify-center px-4 pb-[18px] pt-2">
          <InactiveTicketPanel ticket={ticket} status={status} />
        </View>
      )}
      {status === 'active' && isNearViewport && (
        <EntryCodePanel ticketId={ticket.id} onCodeLayout={onCodeLayout} />
      )}
    </Card>
  );
}

function TicketHeader({ ticket }: { ticket: Ticket }): ReactElement {
  const { event, gateName, isAccessible } = ticket;
  return (
    <View className="gap-0.5 px-5 py-4">
      <BrandGradient />
      <Image
        source={RACEHORSE_SILHOUETTE}
        accessibilityLabel=""
        contentFit="contain"
        style={{ position: 'absolute', right: 10, bottom: 8, width: 130, height: 82, opacity: 0.2 }}
      />
      <AppText role="heading" variant="title" color="inverse">
        {event.name}
      </AppText>
      <AppText variant="label" color="inverse">
        {joinFacts(formatDate(event.gatesOpenAt), `Gates\u00a0${formatTime(event.gatesOpenAt)}`)}
      </AppText>
      <AppText variant="label" color="inverse">
        {joinFacts(`Enter at ${gateName}`, isAccessible && 'Wheelchair and companion seat')}
      </AppText>
    </View>
  );
}

function Perforation(): ReactElement {
  return (
    <View className="-mx-3 -my-2 flex-row items-center gap-1.5">
      <View className="h-6 w-6 rounded-full bg-canvas" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line x2="100%" y1={1} y2={1} stroke={colors.borderStrong} strokeDasharray="6 5" />
        </Svg>
      </View>
      <View className="h-6 w-6 rounded-full bg-canvas" />
    </View>
  );
}
