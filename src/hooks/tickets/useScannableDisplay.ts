import { useEffect } from 'react';
import { useIsScreenVisible } from '@/hooks/useAppStatus';
import { useAdapters } from '@/hooks/useDependencies';

/** Keeps the screen awake at full brightness while it is visible and `isShowingCode` is true. */
export function useScannableDisplay(isShowingCode: boolean): void {
  const { display } = useAdapters();
  const isActive = useIsScreenVisible() && isShowingCode;

  useEffect(() => (isActive ? display.maximizeBrightness() : undefined), [display, isActive]);
  useEffect(() => (isActive ? display.keepAwake('entryCode') : undefined), [display, isActive]);
}
