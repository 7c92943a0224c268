import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './ActionBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The content of the pinned action bar. */
  actions?: ReactNode;
  /** Pinned under the header without a gutter, such as a ChipRow. */
  toolbar?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False when the content scrolls by itself, as a FlashList does. The gutter stays. */
  isScrollable?: boolean;
  /** See ScrollContent. */
  revealedOffset?: number;
  /** The content returns to its top when this changes. */
  contentKey?: string;
}

export function Screen({
  children,
  actions,
  toolbar,
  onRefresh,
  isScrollable = true,
  revealedOffset,
  contentKey,
  ...headerProps
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 bg-canvas" style={{ paddingTop: top }}>
        <ScreenHeader {...headerProps} />
        {toolbar}
        {isScrollable ? (
          <ScrollContent
            key={contentKey}
            onRefresh={onRefresh}
            revealedOffset={revealedOffset}
            hasBottomInset={!actions && !headerProps.isTab}
          >
            <View className="grow gap-2.5 px-5 pt-1">{children}</View>
          </ScrollContent>
        ) : (
          <View className="flex-1 gap-2.5 px-5 pt-1">{children}</View>
        )}
        {actions ? <ActionBar>{actions}</ActionBar> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
