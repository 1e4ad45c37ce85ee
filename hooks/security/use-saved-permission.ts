import { useMutation, useQueryClient } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';

import { getPermissionsQueryKey } from '@/hooks/security/use-security-queries';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { savePermission, type Permission, type RolePermission } from '@/lib/api/generated';
import type { PermissionChange } from '@/lib/security/permissions';
import { showErrorToast } from '@/stores/toast-store';
import { refreshSnapshot } from '@/stores/workspace-store';

/** Saves each change immediately. The returned permission includes a change in flight, and loses it on failure. */
export function useSavedPermission(processId: string, savedPermission: RolePermission) {
  const { workspace, currentMember } = useSnapshot();
  const queryClient = useQueryClient();
  const queryKey = getPermissionsQueryKey(workspace.id);
  const { roleId } = savedPermission;

  const { mutate, isPending, variables } = useMutation({
    // Requests of one scope run in sequence, so the last change is the one that stays.
    scope: { id: 'permissions' },
    mutationFn: (change: PermissionChange) => savePermission({ body: { ...change, roleId, processId } }),
    onSuccess: async ({ data: permission }) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Permission[]>(queryKey, (rows) => rows && unionBy([permission], rows, ({ id }) => id));
      if (roleId === currentMember.roleId) await refreshSnapshot();
    },
    onError: showErrorToast,
  });

  const pendingChange = isPending ? variables : undefined;

  return {
    permission: { ...savedPermission, ...pendingChange },
    changePermission: (change: PermissionChange) => mutate({ ...pendingChange, ...change }),
  };
}
