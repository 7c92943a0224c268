import { type Href, useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/tokens';

interface HomeRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  href: Href;
}

/** A one-line shortcut at the foot of the next event's card. */
export function HomeRow({ icon: Icon, title, detail, href }: HomeRowProps): ReactElement {
  const router = useRouter();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(href)}
      className="min-h-12 flex-row items-center gap-3 border-t border-divider px-4 py-2 active:bg-muted"
    >
      <Icon size={18} color={colors.brand} />
      <AppText variant="bodyStrong" className="flex-1">
        {title}
        {detail ? <AppText variant="label" color="secondary">{` · ${detail}`}</AppText> : null}
      </AppText>
      <ChevronRight size={18} color={colors.tertiary} />
    </Pressable>
  );
}
