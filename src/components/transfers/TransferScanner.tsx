import { useRouter } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { parseTransferLink } from '@/domain/transfers';
import { useIsScreenVisible } from '@/hooks/useAppStatus';
import { useAdapters } from '@/hooks/useDependencies';

const FRAME_CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-sheet border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-sheet border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-sheet border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-sheet border-b-4 border-r-4',
];

export function TransferScanner(): ReactElement {
  const { haptics, qrScanner } = useAdapters();
  const router = useRouter();
  const isVisible = useIsScreenVisible();
  const hasOpenedTransfer = useRef(false);
  const [problem, setProblem] = useState<'unknownCode' | 'cameraFailed'>();

  function handleScan(text: string): void {
    if (hasOpenedTransfer.current) return;
    const transferId = parseTransferLink(text);
    if (!transferId) return setProblem('unknownCode');
    hasOpenedTransfer.current = true;
    haptics.signalSuccess();
    router.replace(`/transfers/${transferId}`);
  }

  if (problem === 'cameraFailed') {
    return (
      <EmptyState
        illustration="camera"
        title="The camera didn’t start"
        message="Try again, or open the link in your email instead."
        action={{ label: 'Retry', onPress: () => setProblem(undefined) }}
      />
    );
  }
  return (
    <>
      <View className="aspect-[5/6] w-full overflow-hidden rounded-sheet bg-primary">
        {isVisible && (
          <qrScanner.Viewfinder onScan={handleScan} onError={() => setProblem('cameraFailed')} />
        )}
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          <View className="aspect-square w-2/3">
            {FRAME_CORNER_CLASS_NAMES.map((className) => (
              <View key={className} className={`absolute h-11 w-11 border-card ${className}`} />
            ))}
          </View>
        </View>
      </View>
      {problem === 'unknownCode' && <Notice tone="danger" message="That isn’t a transfer code." />}
      <AppText variant="headline" className="mt-2 text-center">
        Point at the sender’s phone
      </AppText>
      <AppText color="secondary" className="text-center">
        They’ll find the code in My tickets, under Transfers.
      </AppText>
    </>
  );
}
