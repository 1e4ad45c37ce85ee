/** Everything that came from the server is stored under this prefix, which sign-out removes. */
export const CACHE_PREFIX = 'cache/';

type WorkspaceOwner = { userId: string; workspaceId: string };

export const getOpenWorkspaceKey = (userId: string) => `${CACHE_PREFIX}${userId}/open-workspace`;
export const getQueriesKey = (userId: string) => `${CACHE_PREFIX}${userId}/queries`;
export const getRecentSearchesKey = (userId: string) => `${CACHE_PREFIX}${userId}/recent-searches`;
export const getWorkspacePrefix = ({ userId, workspaceId }: WorkspaceOwner) =>
  `${CACHE_PREFIX}${userId}/${workspaceId}/`;
export const getSnapshotKey = (owner: WorkspaceOwner) => `${getWorkspacePrefix(owner)}snapshot`;
export const getFeedPositionKey = (owner: WorkspaceOwner) => `${getWorkspacePrefix(owner)}feed-position`;
export const getRecordPrefix = (owner: WorkspaceOwner) => `${getWorkspacePrefix(owner)}records/`;

// Unsent work, which sign-out keeps.
export const getQueuePrefix = (userId: string) => `queue/${userId}/`;
export const getAccountDraftPrefix = (userId: string) => `drafts/${userId}/`;
export const getDraftPrefix = ({ userId, workspaceId }: WorkspaceOwner) =>
  `${getAccountDraftPrefix(userId)}${workspaceId}/`;
