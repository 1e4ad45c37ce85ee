/**
 * The cache that a request reads for. `signal` is aborted by a sign-out, a switch of account or workspace and a cache
 * reset, after which a response must not be stored.
 */
export type CacheScope = { userId: string; workspaceId: string; signal: AbortSignal };
