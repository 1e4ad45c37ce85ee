import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryValue } from '@/components/sync/entry-value';
import { Text } from '@/components/ui/text';
import { getChangeComment, getChangeValues, type QueueEntry } from '@/lib/sync/queue/queue-entry';

function InputRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5">
      <Text variant="secondary" tone="muted" className="max-w-full">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** The values, photos and comment that the member entered. */
export function EntryInput({ entry: { change, labels } }: { entry: QueueEntry }) {
  const { t } = useTranslation('sync');
  const values = getChangeValues(change);
  const comment = getChangeComment(change);
  if (labels.fields.length === 0 && !comment) return null;

  return (
    <View className="gap-2.5 rounded-field bg-inset p-3">
      {labels.fields.map((field) => (
        <InputRow key={field.key} label={field.label}>
          <EntryValue field={field} value={values[field.key]} members={labels.members} />
        </InputRow>
      ))}
      {comment ? (
        <InputRow label={t('changes.comment')}>
          <Text selectable className="max-w-full">
            {comment}
          </Text>
        </InputRow>
      ) : null}
    </View>
  );
}
