import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { FIELD_VIEWS } from '@/components/fields/field-views';
import type { FieldDef } from '@/lib/api/generated';
import { pressButton } from '@/tests/controls';
import { buildField } from '@/tests/factories';
import { onChange, onSubmit, renderField, submitValues, TestForm, typeText } from '@/tests/field-form';
import { renderInWorkspace } from '@/tests/render-in-workspace';

describe('a form with rules', () => {
  const fields = [
    buildField({ key: 'price', label: 'Price', type: 'number' }),
    buildField({
      key: 'tip',
      label: 'Tip',
      type: 'number',
      checks: [{ operator: 'less', fieldKey: 'price', message: 'Too generous' }],
    }),
    buildField({
      key: 'total',
      label: 'Total',
      type: 'number',
      calculation: { operator: 'add', operands: ['price', 'tip'] },
    }),
    buildField({
      key: 'reason',
      label: 'Reason',
      section: 'Large claims',
      visibilityExpression: { fieldKey: 'total', operator: 'greater', value: 100 },
    }),
  ];

  it('calculates as the member types, without rendering the other inputs', async () => {
    const renderInput = jest.spyOn(FIELD_VIEWS.number, 'Input');
    await renderInWorkspace(<TestForm fields={fields} initialValues={{ tip: 0.1 }} />);
    await typeText('Price', '1');
    renderInput.mockClear();

    await typeText('Price', '.2');

    const renderedKeys = new Set(renderInput.mock.calls.map(([props]) => props.field.key));
    renderInput.mockRestore();
    expect(screen.getByText('1.3')).toBeOnTheScreen();
    expect(renderedKeys).toEqual(new Set(['price']));
  });

  it('omits a section whose fields are all inactive', async () => {
    await renderInWorkspace(<TestForm fields={fields} />);

    expect(screen.queryByText('Large claims')).toBeNull();
  });

  it('shows a section once the condition of its field is true', async () => {
    await renderInWorkspace(<TestForm fields={fields} />);

    await typeText('Price', '101');

    expect(screen.getByText('Large claims')).toBeOnTheScreen();
  });

  it('keeps the value of an inactive field in the draft but does not submit it', async () => {
    await renderInWorkspace(<TestForm fields={fields} initialValues={{ reason: 'Banquet' }} />);

    await typeText('Price', '5');

    expect(onChange).toHaveBeenLastCalledWith({ price: 5, total: 5, reason: 'Banquet' });
    expect(await submitValues()).toEqual({ price: 5, total: 5 });
  });

  it("refuses to submit with the Builder's message while a check fails", async () => {
    await renderInWorkspace(<TestForm fields={fields} initialValues={{ tip: 9 }} />);
    await typeText('Price', '5');

    await pressButton('Submit');

    expect(await screen.findByText('Too generous')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('submits once the other field of a failed check is corrected', async () => {
    await renderInWorkspace(<TestForm fields={fields} initialValues={{ price: 5, tip: 9 }} />);
    await pressButton('Submit');

    await typeText('Price', '0');

    expect(await submitValues()).toMatchObject({ total: 59 });
  });
});

describe('a table field', () => {
  const table: Partial<FieldDef> = {
    type: 'table',
    columns: [buildField({ key: 'item', label: 'Item', required: true })],
  };
  const row = { id: '00000000-0000-4000-8000-000000000001', values: { item: 'Taxi' } };

  it('reports a new row to the draft while its sheet is open', async () => {
    await renderField(table);
    await pressButton('Add a row to Answer');

    await typeText('Item', 'Bus');

    expect(onChange).toHaveBeenLastCalledWith({ answer: [{ id: expect.any(String), values: { item: 'Bus' } }] });
  });

  it('keeps the id of an edited row', async () => {
    await renderField(table, { initialValues: { answer: [row] } });
    await userEvent.press(screen.getByText('Taxi'));

    await typeText('Item', 's');

    expect(onChange).toHaveBeenLastCalledWith({ answer: [{ id: row.id, values: { item: 'Taxis' } }] });
  });

  it('removes a row after a confirmation', async () => {
    await renderField(table, { initialValues: { answer: [row] } });
    await userEvent.press(screen.getByText('Taxi'));

    await pressButton('Remove this row');
    await pressButton('Remove');

    await waitFor(() => expect(onChange).toHaveBeenLastCalledWith({}));
  });
});
