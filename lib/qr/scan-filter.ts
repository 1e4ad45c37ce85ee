/** A code counts as new once it has been out of view for this long. */
const REPEAT_TIMEOUT_MS = 2000;
/** With two codes in view, the first scan has this long to navigate away. */
const MIN_SCAN_INTERVAL_MS = 1000;

/** A camera reports a code in every frame. The returned predicate accepts only the first of those reports. */
export function createScanFilter(): (code: string) => boolean {
  const reportTimesByCode = new Map<string, number>();
  let lastScanTime = -Infinity;

  return (code) => {
    const now = Date.now();
    const isRepeated = now - (reportTimesByCode.get(code) ?? -Infinity) < REPEAT_TIMEOUT_MS;
    const isAccepted = !isRepeated && now - lastScanTime >= MIN_SCAN_INTERVAL_MS;
    if (isRepeated || isAccepted) reportTimesByCode.set(code, now);
    if (isAccepted) lastScanTime = now;
    return isAccepted;
  };
}
