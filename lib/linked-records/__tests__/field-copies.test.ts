import type { FieldDef } from '@/lib/api/generated';
import { canCopyField, suggestFieldCopies } from '@/lib/linked-records/field-copies';
import vectors from '@/test-vectors/field-copies.json';
import { ASSET_FIELD } from '@/tests/factories/assets';
import { buildField } from '@/tests/factories';

it.each(vectors)('can copy $name: $expected', ({ source, target, expected }) => {
  expect(canCopyField(source as FieldDef, target as FieldDef)).toBe(expected);
});

it('suggests references to the same table and fields with the same label', () => {
  const sourceFields = [ASSET_FIELD, buildField({ key: 'notes', label: 'Notes' })];
  const targetFields = [
    { ...ASSET_FIELD, key: 'device', label: 'Device' },
    buildField({ key: 'details', label: 'notes' }),
    buildField({ key: 'supplier', label: 'Supplier' }),
  ];

  expect(suggestFieldCopies(sourceFields, targetFields)).toEqual([
    { sourceKey: 'asset', targetKey: 'device' },
    { sourceKey: 'notes', targetKey: 'details' },
  ]);
});
