import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DueBadge } from '@/components/records/due-badge';
import { Badge } from '@/components/ui/badge';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { LocalRecord } from '@/lib/records/local-record';
import { findStep } from '@/lib/snapshots/lookups';

const STATUS_STYLES = {
  open: { tone: 'info' },
  done: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close' },
} as const;

const SYNC_STATUS_STYLES = {
  pending: { tone: 'neutral', icon: 'cloud-upload' },
  conflict: { tone: 'warning', icon: 'call-split' },
  failed: { tone: 'danger', icon: 'error' },
} as const;

type RecordBadgesProps = {
  record: LocalRecord;
  /** Replaces the name of the current step. */
  stepLabel?: string;
  /** Spells out the due time, which does not fit on one line of a card. */
  isDetailed?: boolean;
};

export function RecordBadges({ record, stepLabel, isDetailed }: RecordBadgesProps) {
  const { t } = useTranslation('records');
  const step = findStep(useSnapshot(), record.workflowVersionId, record.currentStepId);
  const { dueAt, syncStatus } = record;
  if (record.status === 'listed' && !syncStatus) return null;

  function renderStepBadge() {
    if (record.status === 'listed') return null;
    if (record.isNextStepUnknown) return <Badge label={t('nextStepUnknown')} />;
    if (record.status === 'withdrawn') return <Badge icon="block" label={t('statuses.withdrawn')} />;
    if (record.isReturned) return <Badge tone="warning" icon="undo" label={t('returned')} />;
    return (
      <Badge label={stepLabel ?? step?.name ?? t(`statuses.${record.status}`)} {...STATUS_STYLES[record.status]} />
    );
  }

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {renderStepBadge()}
      {dueAt && !record.deleted && !syncStatus && <DueBadge hasIcon dueAt={dueAt} isDetailed={isDetailed} />}
      {syncStatus && <Badge label={t(`syncStatuses.${syncStatus}`)} {...SYNC_STATUS_STYLES[syncStatus]} />}
    </View>
  );
}
