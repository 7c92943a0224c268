import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { colors, shadows } from '@/constants/tokens';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';

interface Tab {
  routeName: string;
  label: string;
  icon: LucideIcon;
  isRaised?: boolean;
}

const TABS: Tab[] = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'map', label: 'Map', icon: MapIcon },
  { routeName: 'tickets', label: 'Tickets', icon: Ticket, isRaised: true },
  { routeName: 'races', label: 'Races', icon: Flag },
  { routeName: 'news', label: 'News', icon: Newspaper },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={{ paddingBottom: insets.bottom }}
      className="flex-row border-t border-divider bg-card"
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isActive={tab.routeName === activeRouteName}
          onPress={() => navigation.navigate(tab.routeName)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactElement {
  const { label, icon: Icon, isRaised } = tab;
  const color = isActive ? 'brand' : 'tertiary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      className="h-[52px] flex-1 items-center justify-end gap-0.5 pb-1 active:opacity-70"
    >
      {isRaised ? (
        <View
          style={shadows.floating}
          className="h-[52px] w-[52px] shrink-0 items-center justify-center overflow-hidden rounded-full"
        >
          <BrandGradient />
          <View>
            <Icon size={22} color={colors.inverse} />
          </View>
        </View>
      ) : (
        <Icon size={22} color={colors[color]} />
      )}
      <AppText
        variant={isActive ? 'labelStrong' : 'label'}
        color={color}
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: 11, lineHeight: 15 }}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
