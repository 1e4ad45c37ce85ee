import type { FieldDef } from '@/lib/api/generated';
import { buildFieldCopy, buildNewField, insertField, setDefinition, setKey } from '@/lib/designer/draft-edits';
import { moveField } from '@/lib/designer/draft-sections';
import { validateAttributes } from '@/lib/designer/draft-validation';
import {
  createFormDraft,
  getHiddenKeys,
  listDefinitions,
  loadDraftField,
  type FormDraft,
} from '@/lib/designer/form-draft';
import {
  buildVisibility,
  listColumnDependents,
  listDependentFields,
  listInputCandidates,
} from '@/lib/designer/rules/references';
import { buildField, buildFormDesign, buildFormVersion, VIEWER_ROLE_ID } from '@/tests/factories';

const PRICE = buildField({ key: 'price', type: 'number' });
const TIP = buildField({
  key: 'tip',
  type: 'number',
  checks: [{ operator: 'less', fieldKey: 'price', message: 'Too high' }],
});
const TOTAL = buildField({
  key: 'total',
  type: 'number',
  calculation: { operator: 'add', operands: ['price', 'tip'] },
});
const REASON = buildField({ key: 'reason', ...buildVisibility({ fieldKey: 'price', operator: 'greater', value: 9 }) });
const FIELDS = [PRICE, TIP, TOTAL, REASON];

const design = buildFormDesign({ hiddenRoleIdsByFieldKey: { price: [VIEWER_ROLE_ID] } });
const buildDraft = (fields: FieldDef[] = FIELDS) => createFormDraft(buildFormVersion({ fields }));
const getOperands = (draft: FormDraft) =>
  listDefinitions(draft).find(({ calculation }) => calculation)?.calculation?.operands;

describe('references', () => {
  it('follow a renamed key', () => {
    const draft = buildDraft();

    expect(listDefinitions(setKey(draft, draft.fields[0].id, 'cost'))).toMatchObject([
      { key: 'cost' },
      { checks: [{ fieldKey: 'cost' }] },
      { calculation: { operands: ['cost', 'tip'] } },
      { visibilityCondition: 'cost > 9' },
    ]);
  });

  it('follow a key that is suggested from the label', () => {
    const field = buildNewField('number', buildDraft([]), design, { label: 'Price' });
    const draft = { ...buildDraft([]), fields: [field, loadDraftField(TOTAL)] };

    expect(getOperands(setDefinition(draft, field.id, { ...field.definition, label: 'Fare' }, design))).toEqual([
      'fare',
      'tip',
    ]);
  });

  it("are not mixed up by a partly typed key that equals another field's", () => {
    const draft = buildDraft();

    const renamedDraft = ['', 'tip', 'tips'].reduce((current, key) => setKey(current, draft.fields[0].id, key), draft);

    expect(getOperands(renamedDraft)).toEqual(['tips', 'tip']);
  });

  it('stay with the original when its copy is renamed', () => {
    const draft = buildDraft();
    const copy = buildFieldCopy(draft.fields[0], draft, design);

    expect(getOperands(setKey(insertField(draft, copy, 1), copy.id, 'cost'))).toEqual(['price', 'tip']);
  });

  it('make a field the dependent of what it reads', () => {
    expect(listDependentFields(FIELDS, 'price')).toEqual([TIP, TOTAL, REASON]);
  });

  it('make a sum the dependent of its column', () => {
    const table = buildField({ key: 'items', type: 'table', columns: [PRICE] });
    const sum: FieldDef = { ...TOTAL, calculation: { operator: 'sum', operands: ['items'], columnKey: 'price' } };

    expect(listColumnDependents([table, sum], table, 'price')).toEqual([sum]);
  });

  it('cannot be made to a field that would close a cycle', () => {
    expect(listInputCandidates(FIELDS, 'price')).toEqual([TIP]);
  });
});

describe('validateAttributes', () => {
  it('names the choice whose option a condition has lost', () => {
    const choice = buildField({ key: 'mode', label: 'Transport', type: 'choice', options: ['Train'] });
    const field = buildField(buildVisibility({ fieldKey: 'mode', operator: 'equal', value: 'Car' }));

    expect(validateAttributes(field, [choice, field])).toEqual({
      visibilityCondition: expect.stringContaining('“Transport”'),
    });
  });

  it('reports a calculation that lacks an input', () => {
    expect(validateAttributes(TOTAL, [PRICE, TOTAL])).toHaveProperty('calculation');
  });

  it('reports an invalid column on its table', () => {
    const table = buildField({ type: 'table', columns: [{ ...PRICE, label: '' }] });

    expect(validateAttributes(table, [table])).toEqual({ columns: 'Column 1: Give this field a label' });
  });
});

describe('getHiddenKeys', () => {
  it('includes a field that is calculated from a hidden one', () => {
    expect(getHiddenKeys(buildDraft(), design, VIEWER_ROLE_ID)).toEqual(['price', 'total']);
  });
});

describe('moveField', () => {
  it.each([
    ['keeps the section of a field that moves to its start', 3, 2, 'AABBC'],
    ['gives a field the section that it moves into', 3, 1, 'AAABC'],
    ['moves a section with its only field', 4, 0, 'CAABB'],
  ])('%s', (_name, fromIndex, toIndex, expected) => {
    const draft = buildDraft([...'AABBC'].map((section, index) => buildField({ key: `${index}`, section })));

    expect(
      listDefinitions(moveField(draft, fromIndex, toIndex))
        .map(({ section }) => section)
        .join(''),
    ).toBe(expected);
  });
});
