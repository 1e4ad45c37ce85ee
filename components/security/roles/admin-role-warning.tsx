import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { findRole } from '@/lib/snapshots/lookups';

/** Renders nothing unless `roleId` is an admin role. */
export function AdminRoleWarning({ roleId }: { roleId: string | undefined }) {
  const { t } = useTranslation('security');
  const role = findRole(useSnapshot(), roleId);

  return role?.isAdmin ? <Banner tone="warning" message={t('roles.adminWarning', { role: role.name })} /> : null;
}
