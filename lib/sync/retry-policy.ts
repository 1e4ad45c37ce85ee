const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 600_000;

/** A 401 is included because the changes are sent again after the next sign-in. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** `retryCount` is the number of retries since the last success. */
export function getRetryDelayMs(retryCount: number): number {
  return RETRY_DELAYS_MS[retryCount] ?? MAX_RETRY_DELAY_MS;
}

/** Whether `status` means that repeating the same request cannot succeed. It is null without a response. */
export function isPermanentFailure(status: number | null): boolean {
  return status !== null && status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

export function isServerFailure(status: number | null): boolean {
  return status !== null && status >= 500;
}
