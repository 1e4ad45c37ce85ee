import { buildDocument, html } from '@/lib/printing/html';

type PrintPage = { overline: string; title: string; instruction: string; imageBase64: string };

const STYLESHEET = `
  @page { margin: 0; }
  body { margin: 0; padding: 24mm 20mm 0; font-family: system-ui, sans-serif; text-align: center; }
  h1 { margin: 3mm 0 8mm; font-size: 30pt; line-height: 1.2; max-height: 3.6em; overflow: hidden; }
  h1, p { overflow-wrap: anywhere; }
  p { margin: 0; font-size: 15pt; }
  img { width: 105mm; margin-bottom: 8mm; border: 0.4mm solid; border-radius: 6mm; }
`;

/** Returns a one-page HTML document. */
export function buildPrintPage({ overline, title, instruction, imageBase64 }: PrintPage): string {
  const body = html`<p dir="auto">${overline}</p>
    <h1 dir="auto">${title}</h1>
    <img alt="" src="data:image/png;base64,${imageBase64}" />
    <p>${instruction}</p>`;
  return buildDocument(title, STYLESHEET, body);
}
