import type { NotificationRule, ProcessRecord, Step, WorkspaceSnapshot } from '@/lib/api/generated';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { formatFieldValue } from '@/lib/fields/values';
import type { Formatter } from '@/lib/formatting/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { getRecordTitle } from '@/lib/records/record-title';
import { findProcess, getFormFields } from '@/lib/snapshots/lookups';
import { getMemberName } from '@/lib/snapshots/names';

export type Placeholder = { name: string; label: string; example: string };

type PlaceholderContext = {
  snapshot: WorkspaceSnapshot;
  formatter: Formatter;
  steps: Step[];
  /** Supplies the examples. Without it, they are invented. */
  record: ProcessRecord | undefined;
};

/** A field without a text form, such as a signature, is left out. */
function listFieldPlaceholders(rule: NotificationRule, context: PlaceholderContext): Placeholder[] {
  const { snapshot, record } = context;
  return getFormFields(snapshot, findProcess(snapshot, rule.processId)?.currentFormVersionId).flatMap((field) => {
    const { getExampleText, isReference } = FIELD_HANDLERS[field.type];
    if (!getExampleText) return [];
    // A reference reads as a title, which the server resolves for each recipient.
    const recordText = isReference ? '' : formatFieldValue(field, record?.values[field.key], context);
    const example = recordText || getExampleText(field, context, snapshot.currentMember.userId);
    return { name: field.key, label: field.label, example };
  });
}

function listBuiltInPlaceholders(rule: NotificationRule, { snapshot, steps, record }: PlaceholderContext) {
  const t = i18n.getFixedT(null, 'notifications');
  const { userId } = snapshot.currentMember;
  const processName = findProcess(snapshot, rule.processId)?.name ?? '';
  const step = steps.find(({ id }) => id === rule.stepId) ?? steps[0];
  const title = record ? getRecordTitle(snapshot, record) : processName;
  const submitterName = getMemberName(snapshot, record?.submitterId ?? userId);

  const placeholders: Placeholder[] = [
    { name: 'record.title', label: t('placeholders.title'), example: title },
    { name: 'record.submitter', label: t('placeholders.submitter'), example: submitterName },
    { name: 'record.step', label: t('placeholders.step'), example: step?.name ?? '' },
    { name: 'record.number', label: t('placeholders.number'), example: record?.recordNumber || 'ABC-1' },
    { name: 'record.process', label: t('placeholders.process'), example: processName },
  ];
  if (rule.trigger !== 'dueDatePassed') {
    placeholders.push({
      name: 'event.person',
      label: t('placeholders.person'),
      example: getMemberName(snapshot, userId),
    });
  }
  if (rule.trigger === 'actionTaken') {
    const example = t(`actionVerbs.${rule.action ?? 'approve'}`);
    placeholders.push({ name: 'event.action', label: t('placeholders.action'), example });
  }
  return placeholders;
}

/** Returns the placeholders that have a value when `rule` fires. */
export function listPlaceholders(rule: NotificationRule, context: PlaceholderContext): Placeholder[] {
  return [...listFieldPlaceholders(rule, context), ...listBuiltInPlaceholders(rule, context)];
}
