import { COLORS } from '@/constants/theme';
import type { PublicLink } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { buildDocument, html, Markup } from '@/lib/printing/html';
import { buildQrSvg } from '@/lib/qr/qr-svg';

const { foreground, muted, brand, accent, primary, white, 'accent-tint': accentTint } = COLORS.light;
const STEP_NAMES = ['scan', 'fill', 'send'] as const;
const MAX_LARGE_TITLE_LENGTH = 36;

// Sized for Letter paper, which is shorter than A4.
const STYLESHEET = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { display: flex; flex-direction: column; align-items: center; gap: 8mm;
    padding: 20mm 18mm 0; color: ${foreground}; font: 14pt/1.3 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere; }
  h1 { margin-top: 2mm; font-size: 40pt; line-height: 1.1; letter-spacing: -0.02em; }
  h1.long { font-size: 28pt; }
  .muted { color: ${muted}; }
  .label { padding: 2.5mm 7mm; border-radius: 8mm; background: ${accentTint}; color: ${accent}; font-size: 20pt; font-weight: 700; }
  .code { flex: none; width: 112mm; padding: 3mm; border: 1.5mm solid ${brand}; border-radius: 10mm; }
  svg { display: block; }
  ol { display: flex; gap: 6mm; width: 100%; padding: 0; list-style: none; font-weight: 600; }
  li { flex: 1; }
  li span { display: block; width: 10mm; margin: 0 auto 2mm; border-radius: 50%; background: ${primary}; color: ${white}; line-height: 10mm; }
  .url { margin-top: 1mm; font-size: 9pt; }
`;

type Poster = { workspaceName: string; processName: string; link: Pick<PublicLink, 'url' | 'label'> };

/** Returns a one-page HTML document whose QR code opens the public form in a browser. */
export async function buildPoster({ workspaceName, processName, link }: Poster): Promise<string> {
  const steps = STEP_NAMES.map(
    (name, index) => html`<li><span>${String(index + 1)}</span>${i18n.t(`publicForms:poster.${name}`)}</li>`,
  );
  const body = html`<header>
      <p class="muted" dir="auto">${workspaceName}</p>
      <h1 class="${processName.length > MAX_LARGE_TITLE_LENGTH && 'long'}" dir="auto">${processName}</h1>
    </header>
    ${link.label && html`<p class="label" dir="auto">${link.label}</p>`}
    <div class="code">${new Markup(await buildQrSvg(link.url))}</div>
    <ol>
      ${steps}
    </ol>
    <footer class="muted">
      <p>${i18n.t('publicForms:poster.noAccount')}</p>
      <p class="url">${link.url}</p>
    </footer>`;
  return buildDocument(processName, STYLESHEET, body);
}
