import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { HEADER_HEIGHT } from '@/constants/tokens';
import { useGoBack } from '@/hooks/useGoBack';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { WrappingRow } from './WrappingRow';

export interface ScreenHeaderProps {
  title: string;
  /** The root of a tab has a large title and no back button. */
  isTab?: boolean;
  headerRight?: ReactNode;
  /** Replaces going back in history, also for Android's back button. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  isTab,
  headerRight,
  onBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View
      style={{ minHeight: HEADER_HEIGHT }}
      className={`flex-row items-center gap-2 py-1 pr-5 ${isTab ? 'pl-5' : 'pl-4'}`}
    >
      {!isTab && <BackButton onBack={onBack} />}
      <WrappingRow className="flex-1">
        <AppText role="heading" variant={isTab ? 'display' : 'title'} className="max-w-full">
          {title}
        </AppText>
        {headerRight}
      </WrappingRow>
    </View>
  );
}

interface BackButtonProps {
  onBack?: () => void;
  isFloating?: boolean;
}

export function BackButton({ onBack, isFloating }: BackButtonProps): ReactElement {
  const goBack = useGoBack();
  useHardwareBack(onBack);
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      onPress={onBack ?? goBack}
      isFloating={isFloating}
    />
  );
}
