import type { Page } from '@playwright/test';

import { getButton } from '../controls';

/** As a German spreadsheet program saves it: a title, semicolons, decimal commas, a total, and Windows-1252. */
export const EXTINGUISHER_FILE = {
  name: 'Fire extinguishers.csv',
  buffer: Buffer.from(
    [
      'Fire extinguishers 2027;;;',
      ';;;',
      'Tag;Location;Price;Serviced',
      '007;Café kitchen;£1.089,50;01/02/2027',
      '012;Boiler room;£74,00;03/02/2027',
      '013;Loading bay;£129,90;05/02/2027',
      '021;Server room;£210,00;not yet',
      '022;Reception;£59,00;09/02/2027',
      '030;Workshop;£74,00;11/02/2027',
      'Total;;£1.636,40;',
    ].join('\r\n'),
    'latin1',
  ),
};

export const EXTINGUISHER_SPELLING = 'Café, £1.089 Western European';

/** Starts on the import screen. */
export async function chooseImportFile(page: Page, file: { name: string; buffer: Buffer }) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ ...file, mimeType: 'text/csv' });
}
