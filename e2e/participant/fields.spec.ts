import { expect, type Page } from '@playwright/test';

import type { FieldDef } from '@/lib/api/generated';

import { buildReviewWorkflow, createProcess } from '../support/api/processes';
import { fetchRecords } from '../support/api/records';
import { createWorkspace, type TestWorkspace } from '../support/api/workspaces';
import { openPath, test } from '../support/devices';
import { addPhoto, drawSignature } from '../support/screens/field-inputs';

async function openForm(page: Page, ...fields: FieldDef[]): Promise<TestWorkspace> {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace, { fields, workflow: await buildReviewWorkflow(workspace) });
  await openPath(page, workspace.owner, workspace, `/records/new?processId=${process.id}`);
  return workspace;
}

async function waitForRecord({ id, owner }: TestWorkspace) {
  await expect.poll(() => fetchRecords(owner, id)).toHaveLength(1);
  return (await fetchRecords(owner, id))[0];
}

async function openRecord(page: Page, workspace: TestWorkspace) {
  const record = await waitForRecord(workspace);
  await openPath(page, workspace.owner, workspace, `/records/${record.id}`);
}

test('a date entered in New York is the same day in Auckland and Honolulu', async ({ openDevice }) => {
  const page = await openDevice({ timezoneId: 'America/New_York' });
  const workspace = await openForm(page, { key: 'day', label: 'Day', type: 'date' });

  await page.getByLabel('Day', { exact: true }).fill('2022-06-07');
  await page.getByRole('button', { name: 'Submit' }).click();

  for (const timezoneId of ['Pacific/Auckland', 'Pacific/Honolulu']) {
    const readerPage = await openDevice({ timezoneId });
    await openRecord(readerPage, workspace);
    await expect(readerPage.getByText('7 Jun 2022')).toBeVisible();
  }
});

test('a German device refuses 123,.,123 and stores 500,5 as 500.5', async ({ openDevice }) => {
  const page = await openDevice({ locale: 'de-DE' });
  const workspace = await openForm(page, { key: 'amount', label: 'Betrag', type: 'number' });
  const submitButton = page.getByRole('button', { name: 'Einreichen' });

  await page.getByLabel('Betrag').fill('123,.,123');
  await submitButton.click();
  await expect(page.getByRole('alert')).toContainText('Geben Sie eine Zahl');
  await page.getByLabel('Betrag').fill('500,5');
  await submitButton.click();

  expect((await waitForRecord(workspace)).values).toEqual({ amount: 500.5 });
});

test('a sideways photo is upright and reduced on another device', async ({ page, openDevice }) => {
  const workspace = await openForm(page, { key: 'photos', label: 'Photos', type: 'photo' });
  await addPhoto(page, 'Photos');
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Submit' }).click();

  const readerPage = await openDevice();
  await openRecord(readerPage, workspace);
  await readerPage.getByRole('button', { name: 'Photo 1 of 1' }).click();

  const image = readerPage.getByRole('img', { name: 'Photo 1 of 1' }).locator('img').last();
  await expect(image).toHaveJSProperty('naturalHeight', 2048);
  await expect(image).toHaveJSProperty('naturalWidth', 1536);
});

test('a signature survives a reload of its draft and is submitted', async ({ page }) => {
  const workspace = await openForm(page, { key: 'inspector', label: 'Inspector', type: 'signature' });
  await drawSignature(page, 'Inspector');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Draft saved')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Submit' }).click();

  expect((await waitForRecord(workspace)).values).toEqual({ inspector: expect.any(String) });
});

test('Submit scrolls to the first error', async ({ page }) => {
  const notes = Array.from({ length: 20 }, (_, index): FieldDef => ({ key: `${index}`, label: 'Note', type: 'text' }));
  await openForm(page, ...notes, { key: 'consent', label: 'I agree', type: 'checkbox', required: true });

  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByText('Required', { exact: true })).toBeInViewport();
});
