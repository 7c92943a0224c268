import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/tokens';

export function TransferNote({ note }: { note: string | null }): ReactElement | null {
  if (!note) return null;
  return (
    <View className="flex-row gap-3 rounded-card border border-accent/40 bg-accentTint p-4">
      <Quote size={18} color={colors.accentText} />
      <AppText className="flex-1">{note}</AppText>
    </View>
  );
}
