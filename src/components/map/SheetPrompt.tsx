import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface SheetPromptProps {
  title: string;
  message: string;
  onClose?: () => void;
  /** The actions. */
  children?: ReactNode;
}

export function SheetPrompt({ title, message, onClose, children }: SheetPromptProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View className="gap-2 pb-7">
      <View className="mb-1 gap-1">
        <View className="flex-row gap-2">
          <AppText role="heading" variant="title" className="flex-1">
            {title}
          </AppText>
          {onClose && (
            <View className="-mb-2.5 -mr-1 -mt-1 self-start">
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
          )}
        </View>
        <AppText color="secondary" className={onClose ? 'mt-1' : ''}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
