import { useEffect, useState } from 'react';

/** Returns the time in milliseconds since the epoch, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [time, setTime] = useState(Date.now);

  useEffect(() => {
    const timerId = setInterval(() => setTime(Date.now()), intervalMs);
    return () => clearInterval(timerId);
  }, [intervalMs]);

  return time;
}
