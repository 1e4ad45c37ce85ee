import { groupBy, uniq } from 'es-toolkit';

import { listAdministeredProcesses } from '@/lib/access/process-access';
import type { RecordFilter, RecordSort, WorkspaceSnapshot } from '@/lib/api/generated';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { i18n } from '@/lib/i18n/i18n';
import { findFilteredTable, getDefaultSort } from '@/lib/lookup-tables/entries';
import { findProcess, getFormFields } from '@/lib/snapshots/lookups';

/** One choice of a picker, and the properties of the filter or the sort that it stands for. */
export type ListOption<Selection> = { label: string; selection: Selection };
type FilterOption = ListOption<RecordFilter>;

export function listStatusOptions(): FilterOption[] {
  return (['open', 'done', 'rejected', 'withdrawn'] as const).map((status) => ({
    label: i18n.t(`records:statuses.${status}`),
    selection: { statuses: [status] },
  }));
}

export function listProcessOptions(snapshot: WorkspaceSnapshot): FilterOption[] {
  return snapshot.processes
    .filter((process) => process.currentWorkflowVersionId)
    .map((process) => ({ label: process.name, selection: { processIds: [process.id] } }));
}

/** Steps of the same name are one option, across the selected processes and their versions. */
export function listStepOptions(snapshot: WorkspaceSnapshot, { processIds }: RecordFilter): FilterOption[] {
  const steps = snapshot.workflowVersions
    .filter((version) => !processIds?.length || processIds.includes(version.processId))
    .filter((version) => !findProcess(snapshot, version.processId)?.isLookupTable)
    .flatMap((version) => version.steps);
  return Object.entries(groupBy(steps, (step) => step.name)).map(([label, namedSteps]) => ({
    label,
    selection: { stepIds: uniq(namedSteps.map((step) => step.id)) },
  }));
}

export function listAssigneeOptions(snapshot: WorkspaceSnapshot): FilterOption[] {
  const unassignedOption = { label: i18n.t('records:filters.unassigned'), selection: { unassigned: true } };
  return [
    { label: i18n.t('records:filters.myTasks'), selection: { myTasks: true } },
    ...(listAdministeredProcesses(snapshot).length > 0 ? [unassignedOption] : []),
    ...snapshot.roles.map((role) => ({ label: role.name, selection: { assigneeRoleIds: [role.id] } })),
  ];
}

/** A list of one process can also be sorted by its number and date fields. */
export function listSortOptions(snapshot: WorkspaceSnapshot, { processIds }: RecordFilter): ListOption<RecordSort>[] {
  const process = processIds?.length === 1 ? findProcess(snapshot, processIds[0]) : undefined;
  const fieldOptions = getFormFields(snapshot, process?.currentFormVersionId)
    .filter((field) => FIELD_HANDLERS[field.type].operandKind)
    .flatMap(({ key: fieldKey, label }) =>
      (['desc', 'asc'] as const).map((direction) => ({
        label: i18n.t(`records:sorts.field.${direction}`, { label }),
        selection: { by: 'field', fieldKey, direction } as const,
      })),
    );
  return [
    { label: i18n.t('records:sorts.recentlyUpdated'), selection: { by: 'updatedAt', direction: 'desc' } },
    { label: i18n.t('records:sorts.newest'), selection: { by: 'createdAt', direction: 'desc' } },
    { label: i18n.t('records:sorts.oldest'), selection: { by: 'createdAt', direction: 'asc' } },
    findFilteredTable(snapshot, { processIds })
      ? { label: i18n.t('lists:sortByTitle'), selection: getDefaultSort(snapshot, { processIds }) }
      : { label: i18n.t('records:sorts.dueFirst'), selection: { by: 'dueAt', direction: 'asc' } },
    ...fieldOptions,
  ];
}
