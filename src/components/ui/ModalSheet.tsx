import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { ScreenModal } from './ScreenModal';

interface ModalSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  children: ReactNode;
  onClose: () => void;
}

/** A sheet that blocks the screen behind it until it is closed. */
export function ModalSheet({
  isVisible,
  title,
  message,
  children,
  onClose,
}: ModalSheetProps): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <ScreenModal label={title} onDismiss={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-primary/50">
          <Pressable
            role="button"
            aria-label="Close"
            onPress={onClose}
            style={{ minHeight: top + 44 }}
            className="grow"
          />
          <View className="shrink rounded-t-sheet bg-card" style={{ paddingBottom: bottom }}>
            <View className="my-2.5 h-1 w-10 self-center rounded-full bg-borderStrong" />
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-2.5 px-5 pb-4 pt-1"
            >
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message ? (
                <AppText color="secondary" className="mb-1">
                  {message}
                </AppText>
              ) : null}
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}
