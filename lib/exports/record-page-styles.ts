import { COLORS } from '@/constants/theme';

const { foreground, muted, border, inset, brand } = COLORS.light;

/** In points. */
export const RECORD_PAGE_MARGIN = 45;

export const RECORD_PAGE_STYLESHEET = `
  @page { margin: ${RECORD_PAGE_MARGIN}pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { color: ${foreground}; font: 10.5pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; gap: 10mm; padding-bottom: 3mm; border-bottom: 0.8mm solid ${brand}; }
  .identity { flex: 1; }
  h1 { margin: 1mm 0 3mm; font-size: 22pt; line-height: 1.2; }
  h2 { margin: 8mm 0 1mm; color: ${muted}; font-size: 9pt; letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid; }
  .status { display: inline-block; padding: 1mm 3mm; border-radius: 2mm; background: ${inset}; font-weight: 600; }
  .code { flex: none; width: 33mm; margin-top: -2.5mm; }
  .muted { color: ${muted}; }
  table { width: 100%; border-collapse: collapse; }
  tr, img { break-inside: avoid; }
  th, td { padding: 2.5mm 0; border-bottom: 0.2mm solid ${border}; text-align: start; vertical-align: top; }
  th { width: 30%; padding-right: 6mm; color: ${muted}; font-weight: 400; }
  .text { white-space: pre-wrap; }
  .comment { margin-top: 1.5mm; padding: 2mm 3mm; border-radius: 2mm; background: ${inset}; }
  img { margin: 0 2mm 2mm 0; border-radius: 2mm; vertical-align: top; max-width: 100%; max-height: 70mm; }
  .signature img { max-height: 25mm; }
  .rows th { width: auto; font-size: 9pt; }
  .rows td { padding-right: 6mm; }
  .rows img { max-height: 40mm; }
  .origin { margin-top: 3mm; font-size: 8.5pt; }
`;
