import { compact } from 'es-toolkit';

import type { FieldDef, ProcessRecord, RecordGroup, WorkspaceSnapshot } from '@/lib/api/generated';
import { findFilterPreset, type WidgetDraft } from '@/lib/dashboard/widget-drafts';
import { formatFieldValue } from '@/lib/fields/values';
import type { Formatter } from '@/lib/formatting/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { findLatestField, findProcess, type OptionalId } from '@/lib/snapshots/lookups';

/** Returns the name in the latest workflow version that has the step. */
function findStepName(snapshot: WorkspaceSnapshot, processId: OptionalId, stepId: unknown): string | undefined {
  return snapshot.workflowVersions
    .filter((version) => version.processId === processId)
    .flatMap((version) => version.steps.filter((step) => step.id === stepId))
    .at(-1)?.name;
}

export function findGroupField(snapshot: WorkspaceSnapshot, widget: WidgetDraft): FieldDef | undefined {
  return findLatestField(snapshot, widget.processId, widget.groupByField);
}

export function getDefaultTitle(snapshot: WorkspaceSnapshot, widget: WidgetDraft): string {
  switch (widget.type) {
    case 'count':
    case 'list':
      return i18n.t(`dashboard:presets.${findFilterPreset(widget.filter) ?? 'all'}`);
    case 'bar':
      return widget.groupBy
        ? i18n.t(`dashboard:chartTitles.${widget.groupBy}`)
        : i18n.t('dashboard:chartTitles.field', { label: findGroupField(snapshot, widget)?.label });
    case 'coverage':
      return i18n.t(`lists:coverage.titles.${widget.coverage?.period ?? 'month'}`);
    default:
      return i18n.t(`dashboard:types.${widget.type}.name`);
  }
}

export function getWidgetTitle(snapshot: WorkspaceSnapshot, widget: WidgetDraft): string {
  return widget.title?.trim() || getDefaultTitle(snapshot, widget);
}

/** Names the process and the step that `widget` is limited to. Returns an empty string if there is none. */
export function describeWidgetScope(snapshot: WorkspaceSnapshot, { processId, filter }: WidgetDraft): string {
  const stepNames = (filter.stepIds ?? []).map((stepId) => findStepName(snapshot, processId, stepId));
  return compact([findProcess(snapshot, processId)?.name, ...stepNames]).join(' · ');
}

export function getGroupLabel(
  snapshot: WorkspaceSnapshot,
  widget: WidgetDraft,
  { value, filter }: RecordGroup,
  formatter: Formatter,
  titlesByRecordId?: Record<string, string>,
): string {
  const processId = filter.processIds?.[0];
  const processName = findProcess(snapshot, processId)?.name ?? '';
  const field = findGroupField(snapshot, widget);
  const context = { formatter, snapshot, titlesByRecordId };
  if (field) return formatFieldValue(field, value, context) || i18n.t('dashboard:blankValue');
  if (widget.groupBy === 'status') return i18n.t(`records:statuses.${value as ProcessRecord['status']}`);
  if (widget.groupBy === 'process') return processName;
  return compact([findStepName(snapshot, processId, value), !widget.processId && processName]).join(' · ');
}

export function formatDuration(seconds: number, formatter: Formatter): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  if (minutes < 60) return i18n.t('dashboard:durations.minutes', { value: minutes });
  const hours = Math.round(minutes / 60);
  if (hours < 48) return i18n.t('dashboard:durations.hours', { value: hours });
  return i18n.t('dashboard:durations.days', { value: formatter.formatNumber(hours / 24, 1) });
}
