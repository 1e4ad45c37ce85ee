import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Banner } from '@/components/ui/feedback/banner';
import { Text } from '@/components/ui/text';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getProcessAccess } from '@/lib/access/process-access';
import { hasTask, isExcludedSubmitter } from '@/lib/access/record-access';
import type { ProcessRecord } from '@/lib/api/generated';
import { getOnBehalfOfId } from '@/lib/approvals/assignment';
import { getMemberName } from '@/lib/snapshots/names';

/** Who returned the record to its submitter, and their comment. */
export function ReturnNotice({ record }: { record: ProcessRecord }) {
  const { t } = useTranslation('approvals', { keyPrefix: 'notices' });
  const snapshot = useSnapshot();
  const entry = record.history.findLast(({ action }) => action === 'returnToSubmitter');

  return (
    <Card className="gap-0.5 bg-warning-tint">
      <Text variant="label" tone="warning" className="font-semibold">
        {t('returned', { name: getMemberName(snapshot, entry?.userId) })}
      </Text>
      <Text selectable>{entry?.comment}</Text>
    </Card>
  );
}

/** Explains why the record is, or is not, the member's task when that is not obvious. */
export function TaskNotices({ record }: { record: ProcessRecord }) {
  const { t } = useTranslation('approvals', { keyPrefix: 'notices' });
  const snapshot = useSnapshot();
  if (record.deleted) return null;

  if (record.isReturned) return <ReturnNotice record={record} />;
  if (isExcludedSubmitter(snapshot.currentMember.userId, record) && getProcessAccess(snapshot, record.processId).act) {
    return <Banner tone="neutral" icon="people" message={t('excluded')} />;
  }
  const delegatorId = hasTask(snapshot, record) && getOnBehalfOfId(snapshot, record, null);
  if (!delegatorId) return null;
  return <Banner icon="beach-access" message={t('delegated', { name: getMemberName(snapshot, delegatorId) })} />;
}
