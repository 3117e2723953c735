import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // What the device says about its network is only a hint, so a request is always tried.
    queries: { networkMode: 'always', retry: 1, retryDelay: 500, gcTime: Infinity, refetchOnWindowFocus: false },
  },
});
