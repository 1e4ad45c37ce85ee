import { range } from 'es-toolkit';

import type { FieldDef } from '@/lib/api/generated';
import { getInitialProperties } from '@/lib/fields/definitions';
import type { FieldType } from '@/lib/fields/field-handler';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { validateDefinition, validateValue } from '@/lib/fields/validation';
import vectors from '@/test-vectors/values.json';
import { buildField } from '@/tests/factories';

describe('validateValue', () => {
  it.each(vectors)('$name', ({ field, value, expected }) => {
    const issue = validateValue(buildField(field as Partial<FieldDef>), value);

    expect(issue).toEqual(expected ? { key: 'answer', ...expected } : undefined);
  });
});

describe('validateDefinition', () => {
  // A reference field is incomplete until the Builder chooses its lookup table.
  const fieldTypes = (Object.keys(FIELD_HANDLERS) as FieldType[]).filter((type) => type !== 'reference');

  it.each(fieldTypes)('accepts a new required %s field', (type) => {
    expect(validateDefinition(buildField({ type, required: true, ...getInitialProperties(type) }))).toEqual({});
  });

  it.each<[Partial<FieldDef>, keyof FieldDef]>([
    [{ type: 'number', min: 2, max: 1 }, 'max'],
    [{ type: 'number', min: NaN }, 'min'],
    [{ type: 'number', max: 5, defaultValue: 6 }, 'defaultValue'],
    [{ type: 'text', max: 10_001 }, 'max'],
    [{ type: 'choice', options: [] }, 'options'],
  ])('refuses %j at the attribute %s', (attributes, expectedAttribute) => {
    expect(Object.keys(validateDefinition(buildField(attributes)))).toEqual([expectedAttribute]);
  });

  it('names the limit of 50 options', () => {
    const errors = validateDefinition(buildField({ type: 'choice', options: range(51).map(String) }));

    expect(errors.options).toBe('A choice can have at most 50 options');
  });

  it('names an option that is repeated in another letter case', () => {
    const errors = validateDefinition(buildField({ type: 'choice', options: ['Good', 'GOOD', 'Worn'] }));

    expect(errors.options).toBe('“GOOD” is in the list twice');
  });
});
