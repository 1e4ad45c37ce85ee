import { useTranslation } from 'react-i18next';

import { ProcessIcon } from '@/components/processes/process-icon';
import { PermissionControls } from '@/components/security/permissions/permission-controls';
import { Banner } from '@/components/ui/feedback/banner';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useSavedPermission } from '@/hooks/security/use-saved-permission';
import { usePermissions } from '@/hooks/security/use-security-queries';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import type { Process, RolePermission } from '@/lib/api/generated';
import { summarizeAccess } from '@/lib/security/descriptions';
import { getRolePermission } from '@/lib/security/permissions';

function PermissionEditor({ process, savedPermission }: { process: Process; savedPermission: RolePermission }) {
  const { t } = useTranslation('security');
  const isOnline = useIsOnline();
  const { permission, changePermission } = useSavedPermission(process.id, savedPermission);

  return (
    <>
      {!isOnline && <Banner tone="neutral" icon="cloud-off" message={t('offline')} />}
      <PermissionControls
        caption={process.name}
        processId={process.id}
        permission={permission}
        isDisabled={!isOnline}
        onChange={changePermission}
      />
    </>
  );
}

type RolePermissionsProps = {
  roleId: string;
  /** The process whose permission is being edited. */
  process: Process;
  processes: readonly Process[];
  onProcessChange: (processId: string) => void;
};

export function RolePermissions({ roleId, process, processes, onProcessChange }: RolePermissionsProps) {
  const { t } = useTranslation('security');
  const permissionsQuery = usePermissions();
  const otherProcesses = processes.filter(({ id }) => id !== process.id);

  return (
    <QueryContent query={permissionsQuery}>
      {(permissions) => (
        <>
          <PermissionEditor
            key={process.id}
            process={process}
            savedPermission={getRolePermission(permissions, roleId, process.id)}
          />
          {otherProcesses.length > 0 && (
            <ListGroup caption={t('roles.otherProcesses')}>
              {otherProcesses.map((otherProcess) => (
                <ListRow
                  key={otherProcess.id}
                  leading={<ProcessIcon process={otherProcess} size="small" />}
                  title={otherProcess.name}
                  value={summarizeAccess(getRolePermission(permissions, roleId, otherProcess.id))}
                  onPress={() => onProcessChange(otherProcess.id)}
                />
              ))}
            </ListGroup>
          )}
        </>
      )}
    </QueryContent>
  );
}
