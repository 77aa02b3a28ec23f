import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { getDoor } from "@/stores/door";

/** The corrected time, with a new render every so often while the screen is in view. */
export function useNow(everyMs: number): string {
  const isFocused = useIsFocused();
  const [, setTicks] = useState(0);
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, isFocused]);
  return getDoor().now();
}
