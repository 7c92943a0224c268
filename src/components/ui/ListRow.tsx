import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '@/constants/tokens';
import { AppText } from './AppText';
import { WrappingRow } from './WrappingRow';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Shown instead of an icon, such as a thumbnail. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 py-2.5';

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {Icon && <Icon size={18} color={isDestructive ? colors.danger : colors.brand} />}
      {leading}
      <WrappingRow className="flex-1 gap-y-1">
        <View className="grow basis-1/2">
          <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'primary'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="label" color="tertiary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </WrappingRow>
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
      <ChevronRight size={18} color={colors.tertiary} />
    </Pressable>
  );
}
