import { useEffect, useState } from 'react';

/** Returns true once `flag` has been true for `delayMs`, so that a brief state causes no flicker. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!flag) return;
    const timerId = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timerId);
      setHasDelayElapsed(false);
    };
  }, [flag, delayMs]);

  return flag && hasDelayElapsed;
}
