import { createContext, use } from 'react';
import type { Adapters } from '@/adapters/adapters';
import type { AppDependencies } from '@/createAppDependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside <AppProviders>');
  return dependencies;
}

export function useAdapters(): Adapters {
  return useDependencies().adapters;
}
