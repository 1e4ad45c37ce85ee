import { range } from 'es-toolkit';

import { buildLabel, buildLabelDocument, type Label } from '@/lib/labels/label-document';
import type { PaperSize } from '@/lib/platform/files/paper-size';
import { buildAsset, buildAssetSnapshot } from '@/tests/factories/assets';
import { WORKSPACE_ID } from '@/tests/factories';

const asset = buildAsset();
const label = buildLabel(buildAssetSnapshot(), asset, false);

function renderLabels(labels: Label[], paperSize: PaperSize = 'a4') {
  return buildLabelDocument(labels, { title: 'Labels', paperSize, onProgress: jest.fn() });
}

it('puts only the link, the title and the number on a label without a summary', () => {
  expect(label).toEqual({
    link: `bp://record/${WORKSPACE_ID}/${asset.id}`,
    title: 'FE-001',
    summary: '',
    recordNumber: 'EXT-1',
  });
});

it.each([
  ['a4', 2],
  ['letter', 1],
] as const)('lays out 22 labels on %s as %i pages', async (paperSize, expectedPageCount) => {
  const html = await renderLabels(
    range(22).map(() => label),
    paperSize,
  );

  expect(html.match(/<section>/g)).toHaveLength(expectedPageCount);
});

it('escapes the title and the summary', async () => {
  const html = await renderLabels([{ ...label, title: '<b>', summary: '<b>' }]);

  expect(html.match(/&lt;b&gt;/g)).toHaveLength(2);
});
