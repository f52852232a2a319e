import { QueryClient } from "@tanstack/react-query";

/** All data is on the device: nothing waits for a network, goes stale by itself, or gains from a retry. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", staleTime: Infinity, retry: false, structuralSharing: false, gcTime: 0 },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
