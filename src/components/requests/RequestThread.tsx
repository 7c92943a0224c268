import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { shadows } from '@/constants/tokens';
import { formatRequestTime, type RequestEntry } from '@/domain/requests';
import { useNow } from '@/hooks/useNow';
import { RequestPhoto } from './RequestPhoto';

export function RequestThread({ entry }: { entry: RequestEntry }): ReactElement {
  const nowMs = useNow();
  const { description, sent } = entry;
  return (
    <View className="gap-2.5">
      <View className="w-4/5 gap-1.5 self-end">
        <View className="self-end rounded-card rounded-br bg-brand px-4 py-3">
          <AppText color="inverse" selectable>
            {description}
          </AppText>
        </View>
        <RequestPhoto entry={entry} />
      </View>
      {sent?.replies.map(({ text, at }, index) => (
        <View
          key={index}
          style={shadows.card}
          className="max-w-[85%] gap-0.5 self-start rounded-card rounded-bl bg-card px-4 py-3"
        >
          <AppText variant="labelStrong" color="brand">
            Track staff · {formatRequestTime(at, nowMs)}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      {sent?.replies.length === 0 && sent.status !== 'resolved' && (
        <AppText variant="label" color="tertiary" className="mt-2 text-center">
          Staff replies will appear here and in your inbox.
        </AppText>
      )}
    </View>
  );
}
