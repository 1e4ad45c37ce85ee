import { startTransition, useEffect, useState } from 'react';

/** Returns `value` once it has been unchanged for `delayMs`, in a render that the next keystroke can interrupt. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timerId = setTimeout(() => startTransition(() => setDebouncedValue(value)), delayMs);
    return () => clearTimeout(timerId);
  }, [value, delayMs]);

  return debouncedValue;
}
