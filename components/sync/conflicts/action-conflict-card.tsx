import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ResolutionButtons } from '@/components/sync/conflicts/resolution-buttons';
import { ComparisonTile, ValueComparison } from '@/components/sync/conflicts/value-comparison';
import { EntryCard } from '@/components/sync/entry-card';
import { EntryInput } from '@/components/sync/entry-input';
import { Banner } from '@/components/ui/feedback/banner';
import { Columns } from '@/components/ui/layout/columns';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { ActionPayload, ChangeConflict, ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { findStep } from '@/lib/snapshots/lookups';
import { getMemberName } from '@/lib/snapshots/names';
import { canRepeatAction, listConflictingFields, type Resolution } from '@/lib/sync/queue/conflict-resolution';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';
import { discardChanges, keepAction } from '@/stores/pending-change-store';

type ActionConflictCardProps = {
  snapshot: WorkspaceSnapshot;
  entry: QueueEntry;
  title: string;
  record: ProcessRecord;
  payload: ActionPayload;
  conflict: ChangeConflict;
};

export function ActionConflictCard({ snapshot, entry, title, record, payload, conflict }: ActionConflictCardProps) {
  const { t } = useTranslation('sync');
  const { formatShortDateTime } = useFormatter();
  const getStepName = (stepId: string) => findStep(snapshot, record.workflowVersionId, stepId)?.name ?? '–';
  const changedFields = listConflictingFields(snapshot, entry);
  const isRepeatable = canRepeatAction(entry.change, record);
  const name = getMemberName(snapshot, conflict.changedBy);
  const decision = t(`decisions.${payload.action}`);
  const fields = changedFields.map(({ field }) => field.label).join(', ');

  function resolveConflict(resolution: Resolution): Promise<void> {
    if (resolution === 'remote') return discardChanges([entry]);
    const decisionText = t('conflict.decisionComment', { decision, step: getStepName(payload.fromStepId) });
    return keepAction(entry, record, compact([decisionText, payload.comment]).join('\n'));
  }

  return (
    <EntryCard status="conflict" title={title} subtitle={t(`conflict.${conflict.reason}`, { name, fields })}>
      {changedFields.map((changedField) => (
        <ValueComparison
          key={changedField.field.key}
          snapshot={snapshot}
          localCaption={t('conflict.seenValue')}
          hasLabel={changedFields.length > 1}
          {...changedField}
        />
      ))}
      {changedFields.length === 0 && (
        <Columns>
          <ComparisonTile caption={`${t('conflict.local')} · ${formatShortDateTime(entry.createdAt)}`}>
            <Text variant="bodyStrong">
              {t('conflict.decisionAtStep', { decision, step: getStepName(payload.fromStepId) })}
            </Text>
          </ComparisonTile>
          <ComparisonTile caption={`${name} · ${formatShortDateTime(conflict.changedAt)}`}>
            <Text variant="bodyStrong">{t('conflict.currentStep', { step: getStepName(record.currentStepId) })}</Text>
          </ComparisonTile>
        </Columns>
      )}
      <EntryInput entry={entry} />
      <Text variant="meta" tone="muted">
        {t(isRepeatable ? 'conflict.repeatHint' : 'conflict.commentHint', { decision })}
      </Text>
      {!isRepeatable && entry.labels.fields.length > 0 && (
        <Banner tone="warning" message={t('conflict.unsavedFields')} />
      )}
      <ResolutionButtons onResolve={resolveConflict} />
    </EntryCard>
  );
}
