import { QueryClient } from '@tanstack/react-query';

// By default a change made offline is queued and sent later, when it may no longer be right.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
