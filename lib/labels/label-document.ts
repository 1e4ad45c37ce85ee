import { chunk, delay } from 'es-toolkit';

import type { ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { countLabelsPerPage, LABEL_LAYOUTS } from '@/lib/labels/label-layouts';
import { listSummaryTexts } from '@/lib/lookup-tables/entries';
import type { PaperSize } from '@/lib/platform/files/paper-size';
import { buildDocument, html, Markup } from '@/lib/printing/html';
import { formatQrLink } from '@/lib/qr/links';
import { buildQrSvg } from '@/lib/qr/qr-svg';
import { getRecordTitle } from '@/lib/records/record-title';

export type Label = { link: string; title: string; summary: string; recordNumber: string };

export function buildLabel(snapshot: WorkspaceSnapshot, record: ProcessRecord, hasSummary: boolean): Label {
  return {
    link: formatQrLink({ type: 'record', workspaceId: record.workspaceId, targetId: record.id }),
    title: getRecordTitle(snapshot, record),
    summary: hasSummary ? listSummaryTexts(snapshot, record).join(' · ') : '',
    recordNumber: record.recordNumber,
  };
}

function buildStylesheet(paperSize: PaperSize): string {
  const layout = LABEL_LAYOUTS[paperSize];
  // Print engines differ in how they scale absolute units, so every length is a fraction of the page's width.
  const toLength = (millimetres: number) => `${((100 * millimetres) / layout.pageWidth).toFixed(3)}cqw`;
  return `
    @page { size: ${paperSize}; margin: 0; }
    body, p { margin: 0; font-family: system-ui, sans-serif; }
    section { container-type: inline-size; }
    section + section { break-before: page; }
    .grid {
      display: grid;
      grid-template-columns: repeat(${layout.columnCount}, ${toLength(layout.labelWidth)});
      grid-auto-rows: ${toLength(layout.labelHeight)};
      column-gap: ${toLength(layout.columnGap)};
      justify-content: center;
      padding-top: ${toLength(layout.topMargin)};
      font-size: ${toLength(2.6)};
      line-height: 1.2;
    }
    article { display: flex; align-items: center; overflow: hidden; padding-right: 0.8em; }
    svg { flex: none; width: ${toLength(layout.codeSize)}; }
    p { max-height: 2.4em; overflow: hidden; overflow-wrap: anywhere; }
    .title { font-size: 1.45em; font-weight: 700; }
    .number { margin-top: 0.4em; font-weight: 600; }
  `;
}

async function renderLabel({ link, title, summary, recordNumber }: Label): Promise<Markup> {
  return html`<article>
    ${new Markup(await buildQrSvg(link))}
    <div>
      <p class="title" dir="auto">${title}</p>
      <p dir="auto">${summary}</p>
      <p class="number">${recordNumber}</p>
    </div>
  </article>`;
}

type LabelDocumentOptions = { title: string; paperSize: PaperSize; onProgress: (fraction: number) => void };

/** Returns an HTML document with one section for each page. */
export async function buildLabelDocument(
  labels: Label[],
  { title, paperSize, onProgress }: LabelDocumentOptions,
): Promise<string> {
  const pages = chunk(labels, countLabelsPerPage(LABEL_LAYOUTS[paperSize]));
  const sections: Markup[] = [];
  for (const pageLabels of pages) {
    const articles = await Promise.all(pageLabels.map(renderLabel));
    sections.push(html`<section><div class="grid">${articles}</div></section>`);
    onProgress(sections.length / pages.length);
    // Encoding blocks the JavaScript thread, so it yields after each page.
    await delay(0);
  }
  return buildDocument(title, buildStylesheet(paperSize), html`${sections}`);
}
