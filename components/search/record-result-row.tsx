import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ProcessIcon } from '@/components/processes/process-icon';
import { HighlightedText } from '@/components/search/highlighted-text';
import { ResultRow } from '@/components/search/result-row';
import { Text } from '@/components/ui/text';
import { useRecordTitle } from '@/hooks/records/use-record-title';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getSearchText } from '@/lib/fields/values';
import type { RecordResult } from '@/lib/search/find-results';
import { normalizeText } from '@/lib/search/normalize-text';
import { findProcess, findStep, getFormFields } from '@/lib/snapshots/lookups';

type RecordResultRowProps = RecordResult & { query: string; onPress: () => void };

export function RecordResultRow({ record, match, query, onPress }: RecordResultRowProps) {
  const { t } = useTranslation('search');
  const snapshot = useSnapshot();
  const process = findProcess(snapshot, record.processId);
  const step = findStep(snapshot, record.workflowVersionId, record.currentStepId);
  const field = getFormFields(snapshot, record.formVersionId).find(({ key }) => key === match.fieldKey);
  const title = useRecordTitle(record);
  const isMatchInTitle = normalizeText(title).includes(normalizeText(query));

  return (
    <ResultRow leading={<ProcessIcon process={process} size="medium" />} title={title} query={query} onPress={onPress}>
      {field && !isMatchInTitle && (
        <HighlightedText
          variant="meta"
          label={field.label}
          text={getSearchText(field, record.values[field.key]) ?? ''}
          query={query}
        />
      )}
      <HighlightedText
        variant="meta"
        tone="muted"
        numberOfLines={2}
        text={compact([record.recordNumber, process?.name, step?.name]).join(' · ')}
        query={match.source === 'recordNumber' ? query : ''}
      />
      {match.source === 'id' && (
        <Text variant="meta" tone="accent">
          {t('idMatch')}
        </Text>
      )}
    </ResultRow>
  );
}
