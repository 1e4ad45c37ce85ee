import { omit } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/inputs/pickers/select-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import {
  applyFilterPreset,
  changeWidgetProcess,
  FILTER_PRESETS,
  findFilterPreset,
  isGroupableField,
  type WidgetDraft,
} from '@/lib/dashboard/widget-drafts';
import { findProcess, findWorkflowVersion, getFormFields } from '@/lib/snapshots/lookups';
import { buildSelectOption } from '@/lib/ui/select-options';

const GROUP_BY_VALUES = ['status', 'step', 'process'] as const;

type WidgetOptionsProps = { draft: WidgetDraft; onChange: (changes: Partial<WidgetDraft>) => void };

function GroupingRow({ draft, onChange }: WidgetOptionsProps) {
  const { t } = useTranslation(['dashboard', 'records']);
  const snapshot = useSnapshot();
  const fields = getFormFields(snapshot, findProcess(snapshot, draft.processId)?.currentFormVersionId);
  const groupings = [
    ...GROUP_BY_VALUES.map((groupBy) => ({ label: t(`records:filters.${groupBy}`), groupBy, groupByField: null })),
    ...fields.filter(isGroupableField).map(({ label, key }) => ({ label, groupBy: null, groupByField: key })),
  ];
  const selectedIndex = groupings.findIndex(
    ({ groupBy, groupByField }) => groupBy === draft.groupBy && groupByField === draft.groupByField,
  );

  function selectGrouping(index: string) {
    const grouping = groupings[Number(index)];
    if (grouping) onChange({ groupBy: grouping.groupBy, groupByField: grouping.groupByField });
  }

  return (
    <SelectRow
      label={t('editor.groupBy')}
      options={groupings.map(({ label }, index) => ({ value: String(index), label }))}
      value={selectedIndex < 0 ? null : String(selectedIndex)}
      onChange={selectGrouping}
    />
  );
}

export function WidgetOptions({ draft, onChange }: WidgetOptionsProps) {
  const { t } = useTranslation(['dashboard', 'records']);
  const snapshot = useSnapshot();
  const { filter } = draft;
  const steps = findWorkflowVersion(snapshot, findProcess(snapshot, draft.processId)?.currentWorkflowVersionId)?.steps;
  const isFilterable = draft.type !== 'myTasks' && draft.type !== 'stepTime';

  return (
    <ListGroup>
      <SelectRow
        label={t('records:filters.process')}
        placeholder={t('allProcesses')}
        options={snapshot.processes.map(buildSelectOption)}
        value={draft.processId}
        onChange={(processId) => onChange(changeWidgetProcess(draft, processId))}
        onClear={() => onChange(changeWidgetProcess(draft, null))}
      />
      {isFilterable && (
        <SelectRow
          label={t('editor.show')}
          options={FILTER_PRESETS.map((preset) => ({ value: preset, label: t(`presets.${preset}`) }))}
          value={findFilterPreset(filter)}
          onChange={(preset) => onChange({ filter: applyFilterPreset(filter, preset) })}
        />
      )}
      {isFilterable && steps && (
        <SelectRow
          label={t('records:filters.step')}
          placeholder={t('editor.anyStep')}
          options={steps.map(buildSelectOption)}
          value={filter.stepIds?.[0]}
          onChange={(stepId) => onChange({ filter: { ...filter, stepIds: [stepId] } })}
          onClear={() => onChange({ filter: omit(filter, ['stepIds']) })}
        />
      )}
      {draft.type === 'bar' && <GroupingRow draft={draft} onChange={onChange} />}
    </ListGroup>
  );
}
