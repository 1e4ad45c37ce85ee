import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { TimelineItem } from '@/components/records/detail/timeline-item';
import { ValueChanges } from '@/components/records/detail/value-changes';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { HistoryEntry } from '@/lib/api/generated';
import type { LocalRecord } from '@/lib/records/local-record';
import { getAssigneeName } from '@/lib/records/presentation/assignees';
import { describeHistoryEntry } from '@/lib/records/presentation/history';
import { getFormFields } from '@/lib/snapshots/lookups';

const ACTION_STYLES: Record<HistoryEntry['action'], { icon: IconName; tone: Tone }> = {
  create: { icon: 'send', tone: 'neutral' },
  update: { icon: 'edit', tone: 'warning' },
  approve: { icon: 'check', tone: 'success' },
  reject: { icon: 'close', tone: 'danger' },
  complete: { icon: 'done-all', tone: 'success' },
  comment: { icon: 'chat-bubble', tone: 'neutral' },
  delete: { icon: 'delete', tone: 'danger' },
  restore: { icon: 'restore', tone: 'neutral' },
  move: { icon: 'alt-route', tone: 'neutral' },
  returnToSubmitter: { icon: 'undo', tone: 'warning' },
  resubmit: { icon: 'send', tone: 'neutral' },
  withdraw: { icon: 'block', tone: 'neutral' },
  claimTask: { icon: 'front-hand', tone: 'info' },
  reassignTask: { icon: 'switch-account', tone: 'info' },
  escalate: { icon: 'schedule', tone: 'danger' },
};

/** Who has the record now, then its history, newest first. */
export function HistoryTimeline({ record }: { record: LocalRecord }) {
  const { t } = useTranslation('records');
  const snapshot = useSnapshot();
  const formatter = useFormatter();

  function describeEntry(entry: LocalRecord['history'][number]) {
    const { details, ...sentence } = describeHistoryEntry(snapshot, record, entry);
    const time = `${formatter.formatDayHeading(entry.at)}, ${formatter.formatTime(entry.at)}`;
    return { ...sentence, details: compact([...details, time, entry.isPending && t('history.notSent')]).join(' · ') };
  }

  return (
    <Card role="list" aria-label={t('history.title')}>
      {record.assigneeIds.length > 0 && !record.deleted && (
        <TimelineItem
          icon="hourglass-top"
          tone="info"
          subject={record.assigneeIds.map((assigneeId) => getAssigneeName(snapshot, assigneeId)).join(', ')}
          predicate={t('history.assigned', { count: record.assigneeIds.length })}
          details={t('history.since', { time: formatter.formatShortDateTime(record.stepEnteredAt) })}
          isLast={false}
        />
      )}
      {[...record.history].reverse().map((entry) => (
        <TimelineItem
          key={entry.id}
          {...ACTION_STYLES[entry.action]}
          {...describeEntry(entry)}
          isLast={entry === record.history[0]}
        >
          {entry.action !== 'create' && (
            <ValueChanges fields={getFormFields(snapshot, record.formVersionId)} changes={entry.valueChanges} />
          )}
          {entry.comment ? (
            <Text
              selectable
              variant="label"
              className="mt-1.5 overflow-hidden rounded-field bg-inset px-2.5 py-2 font-normal"
            >
              {entry.comment}
            </Text>
          ) : null}
        </TimelineItem>
      ))}
    </Card>
  );
}
