import { writeFile } from 'node:fs/promises';

import { createFaultProcess } from '../../support/api/fault-reports';
import { createWorkspace } from '../../support/api/workspaces';
import { capturePdf, readPdf } from '../../support/browser/pdf';
import { captureScreen } from '../../support/capture-screen';
import { getButton } from '../../support/controls';
import { enterWorkspace, test } from '../../support/devices';
import { addPhoto, drawSignature } from '../../support/screens/field-inputs';
import { chooseRecordMenuItem, takeAction } from '../../support/screens/records';

test('public form, its poster and its printed record', async ({ page, openDevice }) => {
  test.slow();
  const workspace = await createWorkspace('Harbour Works');
  const process = await createFaultProcess(workspace);
  await enterWorkspace(page, workspace.owner, workspace);
  await page.goto(`/public-links/${process.id}`);
  await getButton(page, 'New link').waitFor();
  await captureScreen(page, 'public-form-off');

  await getButton(page, 'New link').click();
  await page.getByLabel('Fill in a field for visitors').selectOption({ label: 'Room' });
  await page.getByRole('textbox', { name: 'Room' }).fill('Kitchen 2.14');
  await captureScreen(page, 'public-form-new-link');

  await getButton(page, 'Create link').click();
  const poster = await capturePdf(page, () => getButton(page, 'Print poster').click());
  await captureScreen(page, 'public-form-link');
  await writeFile('screenshots/public-form-poster.pdf', poster);
  await page.keyboard.press('Escape');
  await captureScreen(page, 'public-form-links');

  const visitorPage = await openDevice();
  await visitorPage.goto((await readPdf(poster)).codes[0]);
  await getButton(visitorPage, 'Send').click();
  await captureScreen(visitorPage, 'visitor-required');
  await visitorPage.getByLabel('What is wrong?').fill('Leaking tap');
  await visitorPage.getByRole('radio', { name: 'Today' }).click();
  await addPhoto(visitorPage, 'Photos');
  await visitorPage.locator('img').waitFor();
  await captureScreen(visitorPage, 'visitor-form');

  await drawSignature(visitorPage, 'Signature');
  await getButton(visitorPage, 'Done').click();
  await visitorPage.context().setOffline(true);
  await getButton(visitorPage, 'Send').click();
  await visitorPage.getByText('Not sent yet').waitFor();
  await captureScreen(visitorPage, 'visitor-offline');
  await visitorPage.context().setOffline(false);
  await getButton(visitorPage, 'Send').click();
  await visitorPage.getByText('Thank you').waitFor();
  await captureScreen(visitorPage, 'visitor-sent');

  await visitorPage.goto('/f/unknown-token');
  await visitorPage.getByText('This form is closed').waitFor();
  await captureScreen(visitorPage, 'visitor-closed');

  await page.goto('/records');
  await page.getByRole('button', { name: 'Leaking tap' }).click();
  await takeAction(page, 'Complete', 'Replaced the washer.');
  await writeFile(
    'screenshots/record.pdf',
    await capturePdf(page, () => chooseRecordMenuItem(page, 'Print or save as PDF')),
  );
});
