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
      <View className="mb-1 flex-row gap-2">
        <View className="flex-1 gap-1">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
        </View>
        {onClose && (
          <View className="-mr-1 -mt-2">
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
