import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import type { IllustrationName } from '@/constants/illustrations';
import { shadows } from '@/constants/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration } from './Illustration';
import { ScreenModal } from './ScreenModal';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  illustration?: IllustrationName;
  children?: ReactNode;
  action: ButtonProps;
  /** Null hides the cancel button, for a dialog that only informs. */
  cancelLabel?: string | null;
  onCancel: () => void;
  /** Android's back button, where cancelling does more than close the dialog. */
  onDismiss?: () => void;
}

/** Also serves as the primer before a system permission prompt. */
export function Dialog({
  isVisible,
  title,
  message,
  illustration,
  children,
  action,
  cancelLabel = 'Cancel',
  onCancel,
  onDismiss = onCancel,
}: DialogProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <ScreenModal label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="bg-primary/50"
          contentContainerClassName="grow items-center justify-center px-5 py-14"
        >
          <View
            style={shadows.floating}
            className="w-full max-w-sm gap-4 rounded-sheet bg-card px-5 pb-3 pt-6"
          >
            <View className="items-center gap-2">
              {illustration && <Illustration name={illustration} size={64} />}
              <AppText role="heading" variant="title" className="max-w-full text-center">
                {title}
              </AppText>
              {message ? (
                <AppText color="secondary" className="max-w-full text-center">
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
            <View className={cancelLabel ? 'gap-1' : 'pb-2'}>
              <Button {...action} />
              {cancelLabel ? (
                <Button variant="text" label={cancelLabel} onPress={onCancel} />
              ) : null}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}
