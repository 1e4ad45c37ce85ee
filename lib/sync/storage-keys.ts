/** Everything that came from the server is stored under this prefix, which sign-out removes. */
export const CACHE_PREFIX = 'cache/';

export type WorkspaceOwner = { userId: string; workspaceId: string };

export const getAccountCachePrefix = (userId: string) => `${CACHE_PREFIX}${userId}/`;
export const getOpenWorkspaceKey = (userId: string) => `${getAccountCachePrefix(userId)}open-workspace`;
export const getQueriesKey = (userId: string) => `${getAccountCachePrefix(userId)}queries`;
export const getRecentSearchesKey = (userId: string) => `${getAccountCachePrefix(userId)}recent-searches`;
export const getWorkspacePrefix = ({ userId, workspaceId }: WorkspaceOwner) =>
  `${getAccountCachePrefix(userId)}${workspaceId}/`;
export const getSnapshotKey = (owner: WorkspaceOwner) => `${getWorkspacePrefix(owner)}snapshot`;
export const getFeedPositionKey = (owner: WorkspaceOwner) => `${getWorkspacePrefix(owner)}feed-position`;
export const getRecordPrefix = (owner: WorkspaceOwner) => `${getWorkspacePrefix(owner)}records/`;
export const getCameraRequestKey = (owner: WorkspaceOwner) => `${getWorkspacePrefix(owner)}camera-request`;

// Unsent work, which sign-out keeps.
export const QUEUE_PREFIX = 'queue/';
export const DRAFT_PREFIX = 'drafts/';
export const VISITOR_DRAFT_PREFIX = 'visitor-drafts/';

export const getQueuePrefix = (userId: string) => `${QUEUE_PREFIX}${userId}/`;
export const getAccountDraftPrefix = (userId: string) => `${DRAFT_PREFIX}${userId}/`;
export const getDraftPrefix = ({ userId, workspaceId }: WorkspaceOwner) =>
  `${getAccountDraftPrefix(userId)}${workspaceId}/`;
export const getCommentDraftPrefix = (owner: WorkspaceOwner) => `${getDraftPrefix(owner)}comments/`;
export const getFormDraftPrefix = (owner: WorkspaceOwner) => `${getDraftPrefix(owner)}forms/`;
export const getWorkflowDraftPrefix = (owner: WorkspaceOwner) => `${getDraftPrefix(owner)}workflows/`;
