import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Greeting } from './Greeting';

const HERO_HEIGHT = 140;

export function HomeLayout({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  return (
    <View className="flex-1 bg-canvas">
      {isFocused && <StatusBar style="light" />}
      {/* Repeats the top of the hero, so that content scrolls under a legible status bar. */}
      <View style={{ height: top }} className="overflow-hidden">
        <View style={{ height: top + HERO_HEIGHT }}>
          <BrandGradient />
        </View>
      </View>
      <ScrollContent
        hasBottomInset={false}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      >
        <View style={{ top: -top, height: top + HERO_HEIGHT }} className="absolute inset-x-0">
          <BrandGradient />
        </View>
        <View className="gap-2.5 px-5">
          <Greeting />
          {children}
        </View>
      </ScrollContent>
    </View>
  );
}
