import { QueryClient } from "@tanstack/react-query";

// The system's "online" flag is often wrong, so every call is tried. One that fails has already
// taken up to 15 s, so the screen offers the retry.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});
