import type { FieldDef } from '@/lib/api/generated';
import {
  buildFieldCopy,
  buildNewField,
  insertField,
  removeField,
  setDefinition,
  setKey,
  setRoleHidden,
} from '@/lib/designer/draft-edits';
import { validateDraft } from '@/lib/designer/draft-validation';
import { applySavedVersion, mergeLatestVersion } from '@/lib/designer/draft-versions';
import { buildFormInput, createFormDraft, hasDraftChanges, type FormDraft } from '@/lib/designer/form-draft';
import { restoreDependencies } from '@/lib/designer/workflow-dependencies';
import { buildFormDesign, buildFormVersion, PARTICIPANT_ROLE_ID, VIEWER_ROLE_ID } from '@/tests/factories';

const TITLE: FieldDef = { key: 'title', label: 'Title', type: 'text' };
const AMOUNT: FieldDef = { key: 'amount', label: 'Amount', type: 'number' };
const CATEGORY: FieldDef = { key: 'category', label: 'Category', type: 'choice', options: ['Meals', 'Travel'] };

const design = buildFormDesign({ hiddenRoleIdsByFieldKey: { amount: [VIEWER_ROLE_ID] } });

function buildDraft(fields = [TITLE, AMOUNT]): FormDraft {
  return createFormDraft(buildFormVersion({ fields }));
}

function editField(draft: FormDraft, index: number, changes: Partial<FieldDef>): FormDraft {
  const { id, definition } = draft.fields[index];
  return setDefinition(draft, id, { ...definition, ...changes }, design);
}

function appendField(draft: FormDraft, type: FieldDef['type'], label: string): FormDraft {
  const index = draft.fields.length;
  return editField(insertField(draft, buildNewField(type, draft, design), index), index, { label });
}

const getKeys = (draft: FormDraft) => draft.fields.map((field) => field.definition.key);
const getLabels = (draft: FormDraft) => draft.fields.map((field) => field.definition.label);
const getSentHiddenRoles = (draft: FormDraft) => buildFormInput(draft, design).hiddenRoleIdsByFieldKey;

describe('keys', () => {
  it('follows the label of a new field', () => {
    expect(getKeys(appendField(buildDraft([]), 'date', 'Due date'))).toEqual(['due_date']);
  });

  it('does not follow the label of a saved field', () => {
    expect(getKeys(editField(buildDraft([AMOUNT]), 0, { label: 'Total' }))).toEqual(['amount']);
  });

  it('does not follow the label after it was edited', () => {
    const draft = appendField(buildDraft([]), 'date', 'Due');

    expect(getKeys(editField(setKey(draft, draft.fields[0].id, 'deadline'), 0, { label: 'Due by' }))).toEqual([
      'deadline',
    ]);
  });

  it('skips a key that was published with another type', () => {
    expect(getKeys(appendField(buildDraft([]), 'text', 'Amount'))).toEqual(['amount_2']);
  });

  it.each([
    ['Due date', /1 to 40/],
    ['title', /same key/],
    ['amount', /another type/],
  ])('reports the key %p', (key, expectedMessage) => {
    const draft = appendField(buildDraft([TITLE]), 'text', 'Note');

    const errors = validateDraft(setKey(draft, draft.fields[1].id, key), design);

    expect([...errors]).toEqual([[draft.fields[1].id, { key: expect.stringMatching(expectedMessage) }]]);
  });

  it('accepts a key that names a property of Object', () => {
    const draft = appendField(buildDraft([]), 'text', 'Constructor');

    expect([getKeys(draft), getSentHiddenRoles(draft)]).toEqual([['constructor'], {}]);
  });
});

describe('hidden roles', () => {
  it('are not sent for an unchanged field', () => {
    expect(getSentHiddenRoles(buildDraft())).toEqual({});
  });

  it('apply to the duplicate of a hidden field', () => {
    const draft = buildDraft();

    const editedDraft = insertField(draft, buildFieldCopy(draft.fields[1], draft, design), 2);

    expect(getSentHiddenRoles(editedDraft)).toEqual({ amount_2: [VIEWER_ROLE_ID] });
  });

  it('follow a renamed key', () => {
    const draft = buildDraft();

    expect(getSentHiddenRoles(setKey(draft, draft.fields[1].id, 'total'))).toEqual({ total: [VIEWER_ROLE_ID] });
  });

  it('are kept when a new field reuses the key of a hidden one', () => {
    const draft = appendField(buildDraft([]), 'number', 'Amount');

    const editedDraft = setRoleHidden(draft, draft.fields[0].id, PARTICIPANT_ROLE_ID, true);

    expect(getSentHiddenRoles(editedDraft)).toEqual({ amount: [VIEWER_ROLE_ID, PARTICIPANT_ROLE_ID] });
  });

  it('are sent as an empty list when the last one is switched off', () => {
    const draft = buildDraft();

    expect(getSentHiddenRoles(setRoleHidden(draft, draft.fields[1].id, VIEWER_ROLE_ID, false))).toEqual({ amount: [] });
  });
});

describe('hasDraftChanges', () => {
  it('is false after an edit is reverted', () => {
    const draft = editField(editField(buildDraft(), 0, { required: true }), 0, { required: false });

    expect(hasDraftChanges(draft, design)).toBe(false);
  });

  it('is true for a minimum of zero', () => {
    expect(hasDraftChanges(editField(buildDraft(), 1, { min: 0 }), design)).toBe(true);
  });
});

describe('applySavedVersion', () => {
  const savedVersion = buildFormVersion({ version: 2, fields: [{ ...TITLE, label: 'Name' }, AMOUNT] });

  it('takes the definitions as the server normalized them', () => {
    const draft = editField(buildDraft(), 0, { label: 'Name ' });

    expect(hasDraftChanges(applySavedVersion(draft, draft, savedVersion), design)).toBe(false);
  });

  it('keeps an edit that was made during the request', () => {
    const sentDraft = editField(buildDraft(), 0, { label: 'Name' });

    const draft = applySavedVersion(editField(sentDraft, 1, { label: 'Total' }), sentDraft, savedVersion);

    expect(getLabels(draft)).toEqual(['Name', 'Total']);
  });
});

describe('mergeLatestVersion', () => {
  const mergeFields = (draft: FormDraft, fields: FieldDef[]) =>
    mergeLatestVersion(draft, buildFormVersion({ version: 2, fields }));

  it('keeps the additions of both sides', () => {
    const draft = mergeFields(appendField(buildDraft(), 'date', 'Date'), [CATEGORY, TITLE, AMOUNT]);

    expect(getKeys(draft)).toEqual(['category', 'title', 'amount', 'date']);
  });

  it('keeps edits to different fields', () => {
    const draft = mergeFields(editField(buildDraft(), 0, { label: 'Local' }), [TITLE, { ...AMOUNT, label: 'Remote' }]);

    expect(getLabels(draft)).toEqual(['Local', 'Remote']);
  });

  it('prefers the local edit to the same field', () => {
    const draft = mergeFields(editField(buildDraft([TITLE]), 0, { label: 'Local' }), [{ ...TITLE, label: 'Remote' }]);

    expect(getLabels(draft)).toEqual(['Local']);
  });

  it('applies the removals of both sides', () => {
    const draft = buildDraft([TITLE, AMOUNT, CATEGORY]);

    expect(getKeys(mergeFields(removeField(draft, draft.fields[0].id), [TITLE, AMOUNT]))).toEqual(['amount']);
  });

  it('keeps a local order', () => {
    const draft = buildDraft();

    expect(getKeys(mergeFields({ ...draft, fields: [...draft.fields].reverse() }, [TITLE, AMOUNT]))).toEqual([
      'amount',
      'title',
    ]);
  });

  it('does not repeat a field that a save with a lost response added', () => {
    const draft = appendField(buildDraft(), 'date', 'Date');

    expect(hasDraftChanges(mergeFields(draft, buildFormInput(draft, design).fields), design)).toBe(false);
  });
});

describe('restoreDependencies', () => {
  it('adds the removed option and keeps the new one', () => {
    const draft = editField(buildDraft([CATEGORY]), 0, { options: ['Hotel'] });

    const { fields } = restoreDependencies(draft, [{ stepName: 'Manager', fieldKey: 'category', option: 'travel' }]);

    expect(fields[0].definition.options).toEqual(['Hotel', 'Travel']);
  });
});
