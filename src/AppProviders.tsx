import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Adapters } from './adapters/adapters';
import { FONT_FILES } from './constants/fontFiles';
import { createAppDependencies } from './createAppDependencies';
import { useAppStartup } from './hooks/useAppStartup';
import { DependenciesContext } from './hooks/useDependencies';

interface AppProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

/** Renders its children once stored data and fonts are loaded. The splash screen covers the wait. */
export function AppProviders({ adapters, children }: AppProvidersProps): ReactNode {
  const [dependencies] = useState(() => createAppDependencies(adapters));
  const isRestored = useAppStartup(dependencies);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!isRestored || !(areFontsLoaded || fontError)) return null;

  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={dependencies.queryClient}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
