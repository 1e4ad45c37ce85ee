import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { ProcessRecord, Step } from '@/lib/api/generated';
import { getRequiredRoleIds } from '@/lib/approvals/assignment';
import { getMemberName, getRoleName } from '@/lib/snapshots/names';
import { isTransitionAction } from '@/lib/workflows/actions';

/** Which roles of a parallel step have acted, and which are still missing. */
export function ParallelProgress({ record, step }: { record: ProcessRecord; step: Step }) {
  const { t } = useTranslation('approvals');
  const snapshot = useSnapshot();
  const roleIds = getRequiredRoleIds(step);
  const doneIds = roleIds.filter((roleId) => !record.pendingRoleIds.includes(roleId));

  function getActorName(roleId: string): string {
    const entry = record.history.findLast(
      ({ action, assigneeId }) => assigneeId === roleId && isTransitionAction(action),
    );
    return getMemberName(snapshot, entry?.userId);
  }

  return (
    <ListGroup caption={t('parallel.progress', { doneCount: doneIds.length, total: roleIds.length })} className="pt-1">
      {roleIds.map((roleId) => {
        const isDone = doneIds.includes(roleId);
        return (
          <ListRow
            key={roleId}
            leading={
              <IconTile
                icon={isDone ? 'check' : 'hourglass-top'}
                tone={isDone ? 'success' : 'info'}
                size="small"
                className="rounded-full"
              />
            }
            title={getRoleName(snapshot, roleId)}
            value={isDone ? getActorName(roleId) : t('parallel.pending')}
          />
        );
      })}
    </ListGroup>
  );
}
