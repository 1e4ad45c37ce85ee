import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAdminChange } from '@/components/security/admin-confirmation';
import { HiddenFieldsSheet } from '@/components/security/permissions/hidden-fields-sheet';
import { Badge } from '@/components/ui/badge';
import { SegmentedControl } from '@/components/ui/inputs/segmented-control';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow, SwitchRow } from '@/components/ui/lists/list-row';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { ProcessAccess, RolePermission } from '@/lib/api/generated';
import { describeAccess } from '@/lib/security/descriptions';
import {
  changeAccess,
  getEffectiveAccess,
  getHiddenFieldLabels,
  hasAccess,
  listProcessFields,
  SCOPES,
  type PermissionChange,
} from '@/lib/security/permissions';
import { findProcess } from '@/lib/snapshots/lookups';
import { getRoleName } from '@/lib/snapshots/names';

type PermissionControlsProps = {
  processId: string;
  permission: RolePermission;
  onChange: (change: PermissionChange) => void;
  caption?: string;
  isDisabled?: boolean;
};

export function PermissionControls({ processId, permission, onChange, caption, isDisabled }: PermissionControlsProps) {
  const { t } = useTranslation('security');
  const snapshot = useSnapshot();
  const [isFieldSheetOpen, setIsFieldSheetOpen] = useState(false);
  const { roleId } = permission;
  const access = getEffectiveAccess(permission);
  const areRightsDisabled = isDisabled || access.admin;
  const fields = listProcessFields(snapshot, processId);
  const hiddenLabels = getHiddenFieldLabels(fields, permission);
  const hiddenSummary =
    hiddenLabels.length > 1 ? t('permissions.hiddenFieldCount', { count: hiddenLabels.length }) : hiddenLabels[0];

  function changeRights(change: Partial<ProcessAccess>) {
    onChange(changeAccess(permission, change));
  }

  async function changeAdmin(isAdmin: boolean) {
    if (await confirmAdminChange(snapshot, { roleId, level: 'process', isAdmin })) changeRights({ admin: isAdmin });
  }

  return (
    <>
      <ListGroup caption={caption} footnote={describeAccess(access, hiddenLabels)}>
        <SwitchRow
          title={t('permissions.create')}
          value={access.create}
          isDisabled={areRightsDisabled}
          onChange={(create) => changeRights({ create })}
        />
        {(['read', 'edit'] as const).map((right) => (
          <ListRow
            key={right}
            title={t(`permissions.${right}`)}
            className={areRightsDisabled ? 'opacity-40' : undefined}
            accessory={
              <SegmentedControl
                isCompact
                label={t(`permissions.${right}`)}
                options={SCOPES.map((scope) => ({ value: scope, label: t(`permissions.scopes.${scope}`) }))}
                value={access[right]}
                isDisabled={areRightsDisabled}
                onChange={(scope) => changeRights({ [right]: scope })}
              />
            }
          />
        ))}
        {!findProcess(snapshot, processId)?.isLookupTable && (
          <SwitchRow
            title={t('permissions.act')}
            value={access.act}
            isDisabled={areRightsDisabled}
            onChange={(act) => changeRights({ act })}
          />
        )}
        <SwitchRow title={t('permissions.admin')} value={access.admin} isDisabled={isDisabled} onChange={changeAdmin} />
        {access.admin ? (
          <ListRow icon="visibility" title={t('permissions.adminsSeeEveryField')} />
        ) : (
          <ListRow
            title={t('permissions.hiddenFields')}
            value={hiddenSummary || !hasAccess(access) ? undefined : t('permissions.noHiddenFields')}
            trailing={
              hiddenSummary ? <Badge icon="visibility-off" label={hiddenSummary} className="max-w-[45%]" /> : null
            }
            // The server sets the hidden fields when it grants access.
            isDisabled={isDisabled || !hasAccess(access)}
            onPress={() => setIsFieldSheetOpen(true)}
          />
        )}
      </ListGroup>
      <HiddenFieldsSheet
        isOpen={isFieldSheetOpen}
        onClose={() => setIsFieldSheetOpen(false)}
        roleName={getRoleName(snapshot, roleId)}
        fields={fields}
        hiddenFieldKeys={permission.hiddenFieldKeys}
        onChange={(hiddenFieldKeys) => onChange({ ...changeAccess(permission, {}), hiddenFieldKeys })}
      />
    </>
  );
}
