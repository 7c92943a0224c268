import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/constants/time';
import { colors, HEADER_HEIGHT, shadows, tones } from '@/constants/tokens';
import { useDependencies } from '@/hooks/useDependencies';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';

const TOAST_DURATION_MS = 4 * SECOND_MS;
const ICON_BY_TONE = { success: CircleCheck, danger: CircleAlert, neutral: Info };

/** Shows the toast below the header, so that Back stays in view. Touches pass through it. */
export function ToastHost(): ReactElement | null {
  const { toastStore } = useDependencies().stores;
  const toast = useStore(toastStore, (state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => toastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  if (!toast) return null;
  const Icon = ICON_BY_TONE[toast.tone];
  return (
    <View
      pointerEvents="none"
      style={{ top: top + HEADER_HEIGHT + 8 }}
      className="absolute inset-x-5"
    >
      <FadeIn>
        <View
          role="alert"
          style={shadows.floating}
          className="flex-row items-center gap-3 rounded-card bg-primary px-4 py-3.5"
        >
          <Icon size={20} color={colors[tones[toast.tone].fill]} />
          <AppText variant="bodyStrong" color="inverse" className="flex-1">
            {toast.message}
          </AppText>
        </View>
      </FadeIn>
    </View>
  );
}
