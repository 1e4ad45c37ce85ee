import { maxBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useLocalRecords } from '@/hooks/records/use-local-records';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { NotificationRule, Step } from '@/lib/api/generated';
import { listPlaceholders, type Placeholder } from '@/lib/notifications/placeholders';

/** Returns the placeholders of `rule` by name, with examples from the latest cached record of its process. */
export function usePlaceholders(rule: NotificationRule, steps: Step[]): Map<string, Placeholder> {
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const recordsById = useLocalRecords();
  const record = useMemo(() => {
    const processRecords = [...recordsById.values()].filter(({ processId }) => processId === rule.processId);
    return maxBy(processRecords, ({ createdAt }) => Date.parse(createdAt));
  }, [recordsById, rule.processId]);

  const placeholders = listPlaceholders(rule, { snapshot, formatter, steps, record });
  return new Map(placeholders.map((placeholder) => [placeholder.name, placeholder]));
}
