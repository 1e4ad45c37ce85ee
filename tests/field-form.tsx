import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { FieldForm } from '@/components/fields/field-form';
import { Button } from '@/components/ui/button';
import { useFieldForm } from '@/hooks/fields/use-field-form';
import type { FieldDef } from '@/lib/api/generated';
import type { FieldValues } from '@/lib/fields/values';
import { pressButton } from '@/tests/controls';
import { buildField } from '@/tests/factories';
import { renderInWorkspace } from '@/tests/render-in-workspace';

export const onSubmit = jest.fn();
export const onChange = jest.fn();

type TestFormProps = { fields: FieldDef[]; initialValues?: FieldValues; readOnlyKeys?: string[] };

export function TestForm({ fields, initialValues = {}, readOnlyKeys }: TestFormProps) {
  const form = useFieldForm({ fields, initialValues, onValuesChange: onChange });
  return (
    <>
      <FieldForm form={form} fields={fields} readOnlyKeys={readOnlyKeys} />
      <Button label="Submit" onPress={() => form.submit(onSubmit)} />
    </>
  );
}

export function renderField(attributes: Partial<FieldDef>, props?: Partial<TestFormProps>) {
  return renderInWorkspace(<TestForm fields={[buildField(attributes)]} {...props} />);
}

export function typeText(label: string, text: string): Promise<void> {
  return userEvent.type(screen.getByLabelText(label), text);
}

export async function submitValues(): Promise<FieldValues> {
  await pressButton('Submit');
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  return onSubmit.mock.lastCall[0];
}
