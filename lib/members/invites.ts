import type { Invite } from '@/lib/api/generated';

const GROUP_LENGTH = 5;

/** Splits the code into two groups for reading aloud. The server ignores the space. */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, GROUP_LENGTH)} ${inviteCode.slice(GROUP_LENGTH)}`;
}

export function isInviteExpired(invite: Invite): boolean {
  return Date.parse(invite.expiresAt) <= Date.now();
}
