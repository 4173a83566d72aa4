import { onlineManager, QueryClient } from "@tanstack/react-query";
import { useNetworkStore } from "./networkStore";

onlineManager.setEventListener((setOnline) => useNetworkStore.subscribe(({ isOnline }) => setOnline(isOnline)));

// No silent retries: a failure shows within the 10 s limit, with its own Retry button. Offline, queries pause.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, staleTime: 60_000, refetchOnWindowFocus: false } },
});
