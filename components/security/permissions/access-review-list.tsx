import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessReviewCard } from '@/components/security/permissions/access-review-card';
import { PermissionControls } from '@/components/security/permissions/permission-controls';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { AccessReviewEntry, RolePermission } from '@/lib/api/generated';
import { getEffectiveAccess, hasAccess, listProcessFields } from '@/lib/security/permissions';
import { getRoleName } from '@/lib/snapshots/names';

type AccessReviewListProps = {
  processId: string;
  entries: readonly AccessReviewEntry[];
  onChange: (permission: RolePermission) => void;
};

export function AccessReviewList({ processId, entries, onChange }: AccessReviewListProps) {
  const { t } = useTranslation(['security', 'common']);
  const snapshot = useSnapshot();
  const [editor, setEditor] = useState({ roleId: '', isOpen: false });
  const editedPermission = entries.find(({ permission }) => permission.roleId === editor.roleId)?.permission;
  const fields = listProcessFields(snapshot, processId);
  const [grantedEntries, otherEntries] = partition(entries, ({ permission }) => hasAccess(permission));
  const blockedEntries = entries.filter((entry) => entry.isAssignee && !getEffectiveAccess(entry.permission).act);
  const closeEditor = () => setEditor({ ...editor, isOpen: false });

  return (
    <>
      {blockedEntries.map(({ permission: { roleId } }) => (
        <Banner
          key={roleId}
          tone="warning"
          message={t('review.cannotAct', { role: getRoleName(snapshot, roleId) })}
          onPress={() => setEditor({ roleId, isOpen: true })}
        />
      ))}
      {grantedEntries.map((entry) => (
        <AccessReviewCard
          key={entry.permission.roleId}
          entry={entry}
          roleName={getRoleName(snapshot, entry.permission.roleId)}
          fields={fields}
          onPress={() => setEditor({ roleId: entry.permission.roleId, isOpen: true })}
        />
      ))}
      <ListGroup footnote={t('review.admins')}>
        {otherEntries.map(({ permission: { roleId } }) => (
          <ListRow
            key={roleId}
            title={getRoleName(snapshot, roleId)}
            value={t('summary.none')}
            onPress={() => setEditor({ roleId, isOpen: true })}
          />
        ))}
      </ListGroup>
      {editedPermission && (
        <Sheet
          isOpen={editor.isOpen}
          onClose={closeEditor}
          title={getRoleName(snapshot, editor.roleId)}
          footer={<Button label={t('common:actions.done')} onPress={closeEditor} />}
        >
          <PermissionControls
            processId={processId}
            permission={editedPermission}
            onChange={(change) => onChange({ ...editedPermission, ...change })}
          />
        </Sheet>
      )}
    </>
  );
}
