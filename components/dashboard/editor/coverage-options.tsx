import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/inputs/pickers/select-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Coverage } from '@/lib/api/generated';
import { buildCoverageSettings, COVERAGE_PERIODS, listCoverableTables } from '@/lib/dashboard/coverage';
import type { WidgetDraft } from '@/lib/dashboard/widget-drafts';
import { listReferrers } from '@/lib/lookup-tables/references';
import { buildSelectOption } from '@/lib/ui/select-options';

type CoverageOptionsProps = {
  lookupTableId: string;
  coverage: Coverage;
  onChange: (changes: Partial<WidgetDraft>) => void;
};

export function CoverageOptions({ lookupTableId, coverage, onChange }: CoverageOptionsProps) {
  const { t } = useTranslation('lists');
  const snapshot = useSnapshot();

  return (
    <ListGroup footnote={t('coverage.help')}>
      <SelectRow
        label={t('reference.list')}
        options={listCoverableTables(snapshot).map(buildSelectOption)}
        value={lookupTableId}
        onChange={(tableId) => onChange(buildCoverageSettings(snapshot, tableId, coverage.period))}
      />
      <SelectRow
        label={t('coverage.process')}
        options={listReferrers(snapshot, lookupTableId).map(({ process }) => buildSelectOption(process))}
        value={coverage.processId}
        onChange={(processId) => onChange({ coverage: { ...coverage, processId } })}
      />
      <SelectRow
        label={t('coverage.period')}
        options={COVERAGE_PERIODS.map((value) => ({ value, label: t(`coverage.periods.${value}`) }))}
        value={coverage.period}
        onChange={(period) => onChange({ coverage: { ...coverage, period } })}
      />
    </ListGroup>
  );
}
