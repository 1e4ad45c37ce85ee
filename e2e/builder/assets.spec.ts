import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import * as api from '@/lib/api/generated';

import { buildAssetValues, createAssetTable, TABLE_NAME } from '../support/api/assets';
import { createDraftProcess, createProcess } from '../support/api/processes';
import { submitRecord } from '../support/api/records';
import { createWorkspace } from '../support/api/workspaces';
import { getButton } from '../support/controls';
import { enterWorkspace, test } from '../support/devices';
import { printLabels } from '../support/screens/labels';
import { openWorkflowEditor } from '../support/screens/workflow-editor';

test('a Letter sheet holds 30 readable labels', async ({ page }) => {
  const workspace = await createWorkspace();
  const table = await createAssetTable(workspace);
  for (const index of range(31)) await submitRecord(workspace.owner, table, buildAssetValues(index));
  await enterWorkspace(page, workspace.owner, workspace);
  await page.getByRole('tab', { name: 'Processes' }).click();
  await getButton(page, TABLE_NAME).click();

  const { pageCount, size, codes } = await printLabels(page, 'Letter');

  expect({ pageCount, size, codeCount: new Set(codes).size }).toEqual({
    pageCount: 2,
    size: { width: 612, height: 792 },
    codeCount: 30,
  });
});

test('the transition sheet saves a linked record with the suggested copies', async ({ page }) => {
  const workspace = await createWorkspace();
  const target = await createProcess(workspace, { name: 'Audit' });
  const source = await createDraftProcess(workspace);
  await openWorkflowEditor(page, source);

  await page.getByRole('button', { name: 'Amount is over' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'More options' }).click();
  await page.getByLabel('Also create a record in').selectOption({ label: 'Audit' });
  await getButton(page, 'Save route').click();

  const fetchDraft = () => api.getWorkflow({ client: workspace.owner.client, path: { processId: source.id } });
  await expect
    .poll(async () => (await fetchDraft()).data.transitions[0]?.linkedRecord)
    .toEqual({
      processId: target.id,
      fieldCopies: ['title', 'amount', 'type'].map((key) => ({ sourceKey: key, targetKey: key })),
    });
});
