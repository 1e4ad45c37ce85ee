import type { FieldDef } from '@/lib/api/generated';
import { buildRecordPage } from '@/lib/exports/record-page';
import type { FieldValues } from '@/lib/fields/values';
import { createFormatter } from '@/lib/formatting/formatter';
import { buildField, buildFormVersion, buildId, buildRecord, buildSnapshot } from '@/tests/factories';

const TITLE_FIELD = buildField({ key: 'title', label: 'Title', type: 'text' });
const PHOTO_FIELD = buildField({ key: 'photos', label: 'Photos', type: 'photo' });
const LOADED_IMAGE_ID = buildId(901);
const IMAGE_URL = 'data:image/png;base64,AAAA';

function buildPage(fields: FieldDef[], values: FieldValues) {
  return buildRecordPage({
    record: buildRecord({ values }),
    snapshot: buildSnapshot({ formVersions: [buildFormVersion({ fields })] }),
    formatter: createFormatter('en-GB'),
    imageUrlById: { [LOADED_IMAGE_ID]: IMAGE_URL },
  });
}

it('prints markup in a value and in a label as text', async () => {
  const page = await buildPage([{ ...TITLE_FIELD, label: '<b>Label</b>' }], { title: '<b>Taxi</b>' });

  expect(page).toContain('&lt;b&gt;Taxi&lt;/b&gt;');
  expect(page).not.toContain('<b>');
});

it("omits a cached value whose field is not in the member's form", async () => {
  expect(await buildPage([TITLE_FIELD], { title: 'Taxi', note: 'ZEBRA' })).not.toContain('ZEBRA');
});

it('embeds an image that is on the device', async () => {
  expect(await buildPage([PHOTO_FIELD], { photos: [LOADED_IMAGE_ID] })).toContain(`src="${IMAGE_URL}"`);
});

it('says that an image is missing instead of leaving it out', async () => {
  expect(await buildPage([PHOTO_FIELD], { photos: [buildId(902)] })).toContain('This image could not be loaded');
});

it("prints a table's text beside its photos", async () => {
  const tableField = buildField({ key: 'items', type: 'table', columns: [TITLE_FIELD, PHOTO_FIELD] });
  const row = { id: buildId(903), values: { title: 'Taxi', photos: [LOADED_IMAGE_ID] } };

  expect(await buildPage([tableField], { items: [row] })).toMatch(/Taxi[^]*<img/);
});
