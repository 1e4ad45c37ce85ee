import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import { createProcess, EXPENSE_FIELDS, setPermission } from '../support/api/processes';
import { submitRecord } from '../support/api/records';
import { addMember, createWorkspace } from '../support/api/workspaces';
import { pressButton } from '../support/controls';
import { enterWorkspace, test } from '../support/devices';

test('acceptance 12: among 50 records, part of a text finds only the readable matches', async ({ page }) => {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace);
  const participant = await addMember(workspace, 'Priya Nair', 'Participant');
  for (const index of range(50)) {
    // Ten records match, and the participant reads only the five with an even index.
    const title = index % 5 === 0 ? `Trip to Málaga ${index}` : `Team lunch ${index}`;
    await submitRecord(index % 2 === 0 ? participant : workspace.owner, process, { title, amount: 20 });
  }
  await enterWorkspace(page, participant, workspace);

  await pressButton(page, 'Search');
  const response = page.waitForResponse(/\/api\/search/);
  await page.getByRole('searchbox').fill('MALAG');

  expect((await (await response).json()).records).toHaveLength(5);
  await expect(page.getByRole('button', { name: /EXP-\d+/ })).toContainText(
    [40, 30, 20, 10, 0].map((index) => `Trip to Málaga ${index}`),
  );
  await expect(page.getByRole('button', { name: /EXP-\d+/ })).toHaveCount(5);
});

test("a hidden field's value is not found, online or offline", async ({ page }) => {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace, {
    fields: [...EXPENSE_FIELDS, { key: 'note', label: 'Note', type: 'text' }],
  });
  const viewer = await addMember(workspace, 'Lena Fischer', 'Viewer');
  await setPermission(process, { roleId: viewer.roleId, read: 'all', hiddenFieldKeys: ['note'] });
  await submitRecord(workspace.owner, process, { title: 'Team lunch', amount: 20, note: 'ZEBRA' });
  await enterWorkspace(page, viewer, workspace);
  await pressButton(page, 'Search');

  for (const isOffline of [false, true]) {
    await page.context().setOffline(isOffline);
    await page.getByRole('searchbox').fill('lunch');
    await expect(page.getByRole('button', { name: 'Team lunch' })).toBeVisible();
    await page.getByRole('searchbox').fill('zebr');
    await expect(page.getByText('No results')).toBeVisible();
  }
});
