import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/tokens';
import { formatRequestTime, type RequestEntry } from '@/domain/requests';
import { joinFacts } from '@/domain/text';
import { useNow } from '@/hooks/useNow';
import { RequestHeading } from './RequestHeading';

export function RequestList({ entries }: { entries: RequestEntry[] }): ReactElement {
  const router = useRouter();
  if (entries.length === 0) {
    return (
      <EmptyState
        illustration="bellhopBell"
        title="No requests"
        message="A spill, a lost hat, a blocked ramp? Tell track staff, and follow their answer here."
        action={{ label: 'Report an issue', onPress: () => router.push('/requests/new') }}
      />
    );
  }
  return (
    <View className="gap-2.5">
      {entries.map((entry) => (
        <RequestCard key={entry.idempotencyKey} entry={entry} />
      ))}
    </View>
  );
}

function RequestCard({ entry }: { entry: RequestEntry }): ReactElement {
  const router = useRouter();
  const nowMs = useNow();
  const { idempotencyKey, description, locationText, queued, sent } = entry;
  const latestReply = sent?.replies.at(-1);
  return (
    <Card
      className="gap-2.5 p-4"
      onPress={() => router.push(`/requests/${sent?.id ?? idempotencyKey}`)}
    >
      <RequestHeading
        entry={entry}
        detail={joinFacts(sent && formatRequestTime(sent.createdAt, nowMs), locationText)}
      />
      <AppText color="secondary" numberOfLines={2}>
        {description}
      </AppText>
      {latestReply && (
        <View className="flex-row gap-2 border-t border-divider pt-2.5">
          <MessageCircle size={16} color={colors.brand} />
          <AppText variant="label" numberOfLines={2} className="flex-1">
            Staff: {latestReply.text}
          </AppText>
        </View>
      )}
      {queued?.refusalReason ? (
        <AppText variant="label" color="danger">
          {queued.refusalReason}
        </AppText>
      ) : null}
    </Card>
  );
}
