/** The server can supply cached data again, so a storage failure only costs offline availability. */
export function logCacheError(error: unknown): undefined {
  console.warn('Cache storage operation failed', error);
}
