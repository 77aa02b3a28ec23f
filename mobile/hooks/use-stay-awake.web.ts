import { useEffect } from "react";

const CHANCES = ["pointerup", "keydown", "visibilitychange"];

/**
 * Safari refuses the lock to a page that has not been touched, as after a reload, and any browser
 * may take it back. So it is asked for again at each chance, until it is held.
 */
export function useStayAwake(): void {
  useEffect(() => {
    if (!("wakeLock" in navigator)) return;
    const request = (): Promise<WakeLockSentinel | null> =>
      navigator.wakeLock.request("screen").catch(() => null);
    let lock = request();
    const renew = (): void => {
      lock = lock.then((held) => (held && !held.released ? held : request()));
    };
    for (const chance of CHANCES) document.addEventListener(chance, renew, true);
    return () => {
      for (const chance of CHANCES) document.removeEventListener(chance, renew, true);
      void lock.then((held) => held?.release());
    };
  }, []);
}
