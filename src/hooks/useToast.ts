import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Toast } from '@/stores/toastStore';
import { useDependencies } from './useDependencies';

type ShowToast = (message: string, tone?: Toast['tone']) => void;

/** Shows an outcome, with its haptic and its screen-reader announcement. */
export function useToast(): ShowToast {
  const { adapters, stores } = useDependencies();
  return useCallback(
    (message, tone = 'success') => {
      stores.toastStore.setState({ toast: { message, tone } });
      AccessibilityInfo.announceForAccessibility(message);
      if (tone === 'success') adapters.haptics.signalSuccess();
      if (tone === 'danger') adapters.haptics.signalError();
    },
    [adapters, stores],
  );
}
