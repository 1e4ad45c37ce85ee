/**
 * The cache that a request reads for. `signal` is aborted by a sign-out, a switch of account or workspace and a cache
 * reset, after which a response must not be stored.
 */
export type CacheScope = { userId: string; workspaceId: string; signal: AbortSignal };

/** The server can supply cached data again, so a storage failure only costs offline availability. */
export function logCacheError(error: unknown): undefined {
  console.warn('Cache storage operation failed', error);
}
