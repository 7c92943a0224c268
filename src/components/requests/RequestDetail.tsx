import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { formatRequestTime, type RequestEntry } from '@/domain/requests';
import { useNow } from '@/hooks/useNow';
import type { ServiceRequest } from '@/types/requests';
import { EmergencyCard } from './EmergencyCard';
import { RequestHeading } from './RequestHeading';
import { RequestThread } from './RequestThread';

export function RequestDetail({ entry }: { entry: RequestEntry }): ReactElement {
  const nowMs = useNow();
  const { category, status, locationText, queued, sent } = entry;
  return (
    <>
      {status === 'waiting' && (
        <Notice
          tone="brand"
          message="Saved on this phone. It sends by itself when the app is open and has a signal."
        />
      )}
      {queued?.refusalReason ? <Notice tone="danger" message={queued.refusalReason} /> : null}
      {queued && category === 'safety' && <EmergencyCard />}
      <Card>
        <RequestHeading entry={entry} detail={locationText} />
        <View className="mt-4 border-t border-divider pt-4">
          <Timeline steps={getTimelineSteps(sent, nowMs)} />
        </View>
      </Card>
      <SectionHeading title="Messages" />
      <RequestThread entry={entry} />
      {sent && status !== 'resolved' && (
        <NotificationPrompt reason="Get an alert when staff reply." />
      )}
    </>
  );
}

function getTimelineSteps(request: ServiceRequest | undefined, nowMs: number): TimelineStep[] {
  const steps = [
    { label: 'Received', at: request?.createdAt },
    { label: 'Staff are on it', at: request?.startedAt },
    { label: 'Done', at: request?.resolvedAt },
  ];
  return steps.map(({ label, at }) => ({
    label,
    // Staff can resolve a request without starting it.
    isReached: Boolean(at) || request?.status === 'resolved',
    time: at ? formatRequestTime(at, nowMs) : undefined,
  }));
}
