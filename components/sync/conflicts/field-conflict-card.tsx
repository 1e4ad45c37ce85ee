import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResolutionButtons } from '@/components/sync/conflicts/resolution-buttons';
import { ValueComparison } from '@/components/sync/conflicts/value-comparison';
import { EntryCard } from '@/components/sync/entry-card';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { WorkspaceSnapshot } from '@/lib/api/generated';
import { getMemberName } from '@/lib/snapshots/names';
import { listConflictingFields } from '@/lib/sync/queue/conflict-resolution';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';
import { resolveField } from '@/stores/pending-change-store';

type FieldConflictCardProps = { snapshot: WorkspaceSnapshot; entry: QueueEntry; title: string };

export function FieldConflictCard({ snapshot, entry, title }: FieldConflictCardProps) {
  const { t } = useTranslation('sync');
  const { formatShortDateTime } = useFormatter();
  const conflictingFields = listConflictingFields(snapshot, entry);
  const subtitle = t('conflict.sameField', {
    name: getMemberName(snapshot, entry.conflict?.changedBy),
    fields: conflictingFields.map(({ field }) => t('conflict.fieldName', { label: field.label })).join(', '),
  });

  return (
    <EntryCard status="conflict" title={title} subtitle={subtitle}>
      {conflictingFields.map(({ field, conflict }) => (
        <View key={field.key} role="group" aria-label={field.label} className="gap-2">
          <ValueComparison
            snapshot={snapshot}
            field={field}
            conflict={conflict}
            localCaption={`${t('conflict.local')} · ${formatShortDateTime(entry.createdAt)}`}
            hasLabel={conflictingFields.length > 1}
          />
          <ResolutionButtons onResolve={(resolution) => resolveField(entry, field.key, resolution)} />
        </View>
      ))}
    </EntryCard>
  );
}
