import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Greeting, MIN_GREETING_HEIGHT } from './Greeting';

/** How far the gradient reaches below the greeting, behind the first card. */
const HERO_OVERLAP = 104;

export function HomeLayout({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const [greetingHeight, setGreetingHeight] = useState(MIN_GREETING_HEIGHT);
  const heroHeight = top + greetingHeight + HERO_OVERLAP;
  return (
    <View className="flex-1 bg-canvas">
      {isFocused && <StatusBar style="light" />}
      {/* Repeats the top of the hero, so that content scrolls under a legible status bar. */}
      <View style={{ height: top }} className="overflow-hidden">
        <View style={{ height: heroHeight }}>
          <BrandGradient />
        </View>
      </View>
      <ScrollContent
        hasBottomInset={false}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      >
        <View style={{ top: -top, height: heroHeight }} className="absolute inset-x-0">
          <BrandGradient />
        </View>
        <View className="gap-2.5 px-5">
          <View onLayout={({ nativeEvent }) => setGreetingHeight(nativeEvent.layout.height)}>
            <Greeting />
          </View>
          {children}
        </View>
      </ScrollContent>
    </View>
  );
}
