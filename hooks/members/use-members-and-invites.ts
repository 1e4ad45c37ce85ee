import { useQuery } from '@tanstack/react-query';

import { SECURITY_QUERY_KEY } from '@/hooks/security/use-security-queries';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { listInvites, listMembers } from '@/lib/api/generated';

/** Only the owner may list invites, so they are empty for other admins. */
export function useMembersAndInvites() {
  const { workspace, currentMember } = useSnapshot();
  const query = { workspaceId: workspace.id };

  return useQuery({
    queryKey: [SECURITY_QUERY_KEY, 'members', workspace.id, currentMember.isOwner],
    queryFn: async () => {
      const [members, invites] = await Promise.all([
        listMembers({ query }),
        currentMember.isOwner ? listInvites({ query }) : null,
      ]);
      return { members: members.data, invites: invites?.data ?? [] };
    },
  });
}
