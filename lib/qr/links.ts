/** `targetId` is a record's id for the type `record`, and a process's id for `start`. */
export type QrLink = { type: 'record' | 'start'; workspaceId: string; targetId: string };

const UUID_SOURCE = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const LINK_PATTERN = new RegExp(`^bp://(record|start)/(${UUID_SOURCE})/(${UUID_SOURCE})/?$`);
const RECORD_ID_PATTERN = new RegExp(`^${UUID_SOURCE}$`, 'i');
const RECORD_NUMBER_PATTERN = /^[\p{L}\p{M}\d]{1,12}-\d{1,12}$/u;

export function formatQrLink({ type, workspaceId, targetId }: QrLink): string {
  return `bp://${type}/${workspaceId}/${targetId}`;
}

/** Returns undefined if `code` is a plain value. */
export function parseQrLink(code: string): QrLink | undefined {
  const [, type, workspaceId, targetId] = LINK_PATTERN.exec(code.trim().toLowerCase()) ?? [];
  return workspaceId && targetId ? { type: type === 'record' ? 'record' : 'start', workspaceId, targetId } : undefined;
}

/** Returns the route of the link's target or, if another workspace is open, the route that switches first. */
export function getLinkPath({ type, workspaceId, targetId }: QrLink, openWorkspaceId: string): string {
  const encodedId = encodeURIComponent(targetId);
  if (workspaceId !== openWorkspaceId) return `/${type}/${workspaceId}/${encodedId}`;
  return type === 'record' ? `/records/${encodedId}` : `/records/new?processId=${encodedId}`;
}

export function isRecordId(text: string): boolean {
  return RECORD_ID_PATTERN.test(text);
}

export function isRecordNumber(text: string): boolean {
  return RECORD_NUMBER_PATTERN.test(text);
}
