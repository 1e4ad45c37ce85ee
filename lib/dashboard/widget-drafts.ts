import { isEqual, omit, pick } from 'es-toolkit';

import type { FieldDef, RecordFilter, Widget } from '@/lib/api/generated';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';

export type WidgetType = Widget['type'];

/** A widget that is not on the dashboard yet has no `order`. */
export type WidgetDraft = Omit<Widget, 'order'> & { order?: number };

const FILTERS_BY_PRESET = {
  all: {},
  open: { statuses: ['open'] },
  overdue: { overdue: true },
  done: { statuses: ['done'] },
  rejected: { statuses: ['rejected'] },
  submittedByMe: { submittedByMe: true },
  unassigned: { unassigned: true },
} satisfies Record<string, RecordFilter>;

export type FilterPreset = keyof typeof FILTERS_BY_PRESET;

export const FILTER_PRESETS = Object.keys(FILTERS_BY_PRESET) as FilterPreset[];

const PRESET_PROPERTIES = ['statuses', 'overdue', 'submittedByMe', 'unassigned'] as const;

export function createWidgetDraft(id: string, workspaceId: string, type: WidgetType): WidgetDraft {
  return {
    id,
    workspaceId,
    type,
    title: null,
    processId: null,
    filter: type === 'count' || type === 'list' ? FILTERS_BY_PRESET.open : {},
    groupBy: type === 'bar' ? 'status' : null,
    groupByField: null,
    coverage: null,
  };
}

export function findFilterPreset(filter: RecordFilter): FilterPreset | undefined {
  return FILTER_PRESETS.find((preset) => isEqual(FILTERS_BY_PRESET[preset], pick(filter, PRESET_PROPERTIES)));
}

export function applyFilterPreset(filter: RecordFilter, preset: FilterPreset): RecordFilter {
  return { ...omit(filter, PRESET_PROPERTIES), ...FILTERS_BY_PRESET[preset] };
}

/** Drops the steps and fields that belonged to the previous process. */
export function changeWidgetProcess(draft: WidgetDraft, processId: string | null): WidgetDraft {
  return {
    ...draft,
    processId,
    filter: omit(draft.filter, ['processIds', 'stepIds', 'fieldValue']),
    groupBy: draft.groupByField ? 'status' : draft.groupBy,
    groupByField: null,
  };
}

export function isGroupableField(field: FieldDef): boolean {
  return Boolean(FIELD_HANDLERS[field.type].isGroupable) && !field.multiline;
}
