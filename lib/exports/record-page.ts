import { compact, uniq } from 'es-toolkit';

import type { FieldDef, HistoryEntry, ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { RECORD_PAGE_STYLESHEET } from '@/lib/exports/record-page-styles';
import { isBlank } from '@/lib/fields/blank-values';
import type { PrintContext } from '@/lib/fields/field-handler';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { renderFieldValue, renderText } from '@/lib/fields/printed-values';
import { listRecordSections } from '@/lib/fields/sections';
import { formatFieldValue } from '@/lib/fields/values';
import { i18n } from '@/lib/i18n/i18n';
import { buildDocument, html, Markup } from '@/lib/printing/html';
import { formatQrLink } from '@/lib/qr/links';
import { buildQrSvg } from '@/lib/qr/qr-svg';
import { describeHistoryEntry } from '@/lib/records/presentation/history';
import { getRecordTitle } from '@/lib/records/record-title';
import { findProcess, findStep, getFormFields } from '@/lib/snapshots/lookups';
import { getMemberName } from '@/lib/snapshots/names';

type PageContext = PrintContext & {
  record: ProcessRecord;
  /** Its forms have no hidden fields, and the page shows only the fields of the form. */
  snapshot: WorkspaceSnapshot;
};

function renderField(field: FieldDef, context: PageContext): Markup {
  const { values, changedAfterApprovalKeys } = context.record;
  const isChanged = changedAfterApprovalKeys.includes(field.key);
  const label = isChanged ? `${field.label} (${i18n.t('fields:values.changed')})` : field.label;
  const handler = FIELD_HANDLERS[field.type];
  const content = renderFieldValue(handler, field, values[field.key], context);
  if (handler.isPrintedAsBlock && !isBlank(values[field.key]))
    return html`<h2>${label}</h2>
      ${content}`;
  return html`<table>
    <tr>
      <th>${label}</th>
      <td>${content}</td>
    </tr>
  </table>`;
}

function renderSections(context: PageContext): Markup[] {
  const { record, snapshot } = context;
  return listRecordSections(getFormFields(snapshot, record.formVersionId), record.values).flatMap(
    ({ title, fields }) => [
      ...(title ? [html`<h2>${title}</h2>`] : []),
      ...fields.map((field) => renderField(field, context)),
    ],
  );
}

function renderValueChanges(entry: HistoryEntry, context: PageContext): Markup[] {
  return getFormFields(context.snapshot, context.record.formVersionId).flatMap((field) => {
    const change = entry.valueChanges.find(({ key }) => key === field.key);
    if (!change || entry.action === 'create') return [];
    const [oldValue, newValue] = [change.oldValue, change.newValue].map((value) =>
      renderText(formatFieldValue(field, value, context)),
    );
    return html`<p class="muted">${field.label}: <s>${oldValue}</s> → ${newValue}</p>`;
  });
}

function renderHistoryEntry(entry: HistoryEntry, context: PageContext): Markup {
  const { record, snapshot, formatter } = context;
  const { subject, predicate, details } = describeHistoryEntry(snapshot, record, entry);
  return html`<tr>
    <th>${formatter.formatDateTime(entry.at)}</th>
    <td>
      <strong>${subject}</strong> ${predicate}
      <p class="muted">${details.join(' · ')}</p>
      ${renderValueChanges(entry, context)}
      ${entry.comment && html`<p class="comment">${renderText(entry.comment)}</p>`}
    </td>
  </tr>`;
}

/** Returns an HTML document with the record's values, images, history and QR code. It loads nothing. */
export async function buildRecordPage(context: PageContext): Promise<string> {
  const { record, snapshot, formatter } = context;
  const title = getRecordTitle(snapshot, record, context.titlesByRecordId);
  const overline = [snapshot.workspace.name, findProcess(snapshot, record.processId)?.name, record.recordNumber];
  const stepName = record.isReturned
    ? i18n.t('records:returned')
    : findStep(snapshot, record.workflowVersionId, record.currentStepId)?.name;
  const status = uniq(compact([i18n.t(`records:statuses.${record.status}`), stepName]));
  const qrSvg = await buildQrSvg(
    formatQrLink({ type: 'record', workspaceId: record.workspaceId, targetId: record.id }),
  );
  const origin = i18n.t('exports:record.origin', {
    name: getMemberName(snapshot, snapshot.currentMember.userId),
    time: formatter.formatDateTime(Date.now()),
  });

  const body = html`<header>
      <div class="identity">
        <p class="muted">${compact(overline).join(' · ')}</p>
        <h1 dir="auto">${title}</h1>
        <p class="status">${status.join(' · ')}</p>
        <p class="muted origin">${origin}</p>
      </div>
      <div class="code">${new Markup(qrSvg)}</div>
    </header>
    ${renderSections(context)}
    <h2>${i18n.t('records:history.title')}</h2>
    <table>
      ${record.history.map((entry) => renderHistoryEntry(entry, context))}
    </table>`;
  return buildDocument(title, RECORD_PAGE_STYLESHEET, body);
}
