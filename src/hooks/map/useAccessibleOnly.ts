import { useStore } from 'zustand';
import { useDependencies } from '@/hooks/useDependencies';

/** The remembered preference that applies to every route, ranking and walking time. */
export function useAccessibleOnly(): [boolean, (isAccessibleOnly: boolean) => void] {
  const { walkingStore } = useDependencies().stores;
  return [
    useStore(walkingStore, (state) => state.isAccessibleOnly),
    (isAccessibleOnly) => walkingStore.setState({ isAccessibleOnly }),
  ];
}
