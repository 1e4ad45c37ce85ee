import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { range } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';

import { FieldForm } from '@/components/fields/field-form';
import { FieldTypeProperties } from '@/components/fields/field-type-properties';
import { FieldValueList } from '@/components/fields/field-value-list';
import { BASIC_FIELD_TYPES, FIELD_VIEWS } from '@/components/fields/field-views';
import { useFieldForm } from '@/hooks/fields/use-field-form';
import { ScrollToViewContext } from '@/hooks/ui/scrolling/use-scroll-container';
import type { FieldDef } from '@/lib/api/generated';
import { localImages } from '@/lib/attachments/device-images';
import type { FieldValues } from '@/lib/fields/values';
import { pressButton, pressControl } from '@/tests/controls';
import { buildField, OTHER_USER_ID } from '@/tests/factories';
import { onChange, onSubmit, renderField, submitValues, TestForm, typeText } from '@/tests/field-form';
import { selectDate, selectOption } from '@/tests/pickers';
import { renderInWorkspace } from '@/tests/render-in-workspace';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const DENIED_PERMISSION = { granted: false, status: 'denied', canAskAgain: false } as ImagePicker.PermissionResponse;

function TestProperties({ initialField }: { initialField: FieldDef }) {
  const [field, setField] = useState(initialField);
  function handleChange(nextField: FieldDef) {
    setField(nextField);
    onChange(nextField);
  }
  return <FieldTypeProperties field={field} onChange={handleChange} />;
}

function SelfSubmittingForm({ fields, initialValues = {} }: { fields: FieldDef[]; initialValues?: FieldValues }) {
  const form = useFieldForm({ fields, initialValues });
  const submitForm = useEffectEvent(() => form.submit(onSubmit));
  useEffect(() => void submitForm(), []);
  return <FieldForm form={form} fields={fields} />;
}

const renderProperties = (attributes: Partial<FieldDef>) =>
  renderInWorkspace(<TestProperties initialField={buildField(attributes)} />);

async function addLibraryPhotos(...sizes: { width: number; height: number }[]) {
  const assets = sizes.map((size, index) => ({ uri: `file:///picked/${index}.heic`, ...size }));
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  await pressButton('Add a photo to Answer');
  await pressButton('Choose from library');
  await waitFor(() => expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled());
}

async function drawSignature(label: string, imageContent: string) {
  await pressButton(`${label}: Tap to sign`);
  const canvas = await waitFor(() => screen.UNSAFE_getByType(SignatureCanvas));
  await act(async () => canvas.props.onOK(`data:image/png;base64,${btoa(imageContent)}`));
}

describe('form', () => {
  it('shows "Required" for a missing value of every type', async () => {
    const fields = BASIC_FIELD_TYPES.map((type, index) => buildField({ key: `${index}`, type, required: true }));
    await renderInWorkspace(<TestForm fields={fields} />);

    await pressButton('Submit');

    expect(await screen.findAllByText('Required')).toHaveLength(9);
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it.each([false, true])('renders one of 100 fields for a keystroke (errors shown: %j)', async (hasErrors) => {
    const renderInput = jest.spyOn(FIELD_VIEWS.text, 'Input');
    const fields = range(100).map((index) => buildField({ key: `${index}`, label: `Field ${index}`, required: true }));
    await renderInWorkspace(<TestForm fields={fields} />);
    if (hasErrors) await userEvent.press(screen.getByText('Submit'));
    renderInput.mockClear();

    await typeText('Field 42', 'ab');

    const renderedKeys = new Set(renderInput.mock.calls.map(([props]) => props.field.key));
    renderInput.mockRestore();
    expect(renderedKeys).toEqual(new Set(['42']));
  });

  it.each(['root', 'constructor'])('submits a field whose key is %s', async (key) => {
    await renderField({ key });
    await typeText('Answer', 'a');

    expect(await submitValues()).toEqual({ [key]: 'a' });
  });

  it('applies a check that reads a field outside of the form', async () => {
    const checks = [{ operator: 'lessOrEqual', fieldKey: 'claimed', message: 'More than was claimed' } as const];
    await renderField({ type: 'number', checks }, { initialValues: { answer: 900, claimed: 800 } });

    await pressButton('Submit');

    expect(await screen.findByText('More than was claimed')).toBeOnTheScreen();
  });

  it('shows a read-only value without an input', async () => {
    await renderField({ type: 'number' }, { initialValues: { answer: 400 }, readOnlyKeys: ['answer'] });

    expect(screen.getByText('400')).toBeVisible();
    expect(screen.queryByLabelText('Answer')).toBeNull();
  });

  it.each<[string, Partial<FieldDef>, () => Promise<unknown>, unknown]>([
    ['a decimal comma', { type: 'number' }, () => typeText('Answer', '12,50'), 12.5],
    ['a negative number', { type: 'number' }, () => typeText('Answer', '18').then(() => pressButton(/minus/)), -18],
    ['a date', { type: 'date' }, () => selectDate('Answer', '2022-06-07'), '2022-06-07'],
    ['a chip', { type: 'choice', options: ['Good', 'Worn'] }, () => pressControl('Worn', 'radio'), 'Worn'],
    ['a picker option', { type: 'choice', options: WEEKDAYS }, () => selectOption('Answer', 'Friday'), 'Friday'],
    ['a checkbox', { type: 'checkbox' }, () => pressControl('Answer', 'switch'), true],
    ['a member', { type: 'user' }, () => pressButton(/Answer/).then(() => pressControl(/Tom/, 'radio')), OTHER_USER_ID],
  ])('submits %s', async (_name, attributes, fillInput, expected) => {
    await renderField(attributes);
    await fillInput();

    expect(await submitValues()).toEqual({ answer: expected });
  });

  it("submits several options in the field's order", async () => {
    await renderField({ type: 'choice', options: WEEKDAYS, multiple: true });
    await pressButton('Answer');
    await pressControl('Friday', 'checkbox');
    await pressControl('Monday', 'checkbox');
    await pressButton('Done');

    expect(await submitValues()).toEqual({ answer: ['Monday', 'Friday'] });
  });

  it('reports text that is not a number for the draft', async () => {
    await renderField({ type: 'number' });
    await typeText('Answer', '123,.,123');

    expect(onChange).toHaveBeenLastCalledWith({ answer: '123,.,123' });
  });

  it('restores text that is not a number, with its error', async () => {
    await renderField({ type: 'number' }, { initialValues: { answer: '123,.,123' } });

    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('123,.,123');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number/);
  });
});

describe('a submission that starts before the last field is mounted', () => {
  const fields = range(30).map((index) => buildField({ key: `${index}`, required: index === 29 }));

  it('validates that field', async () => {
    await renderInWorkspace(<SelfSubmittingForm fields={fields} />);

    expect(await screen.findByText('Required')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('scrolls to its error', async () => {
    const scrollToView = jest.fn();

    await renderInWorkspace(
      <ScrollToViewContext value={scrollToView}>
        <SelfSubmittingForm fields={fields} />
      </ScrollToViewContext>,
    );

    await waitFor(() => expect(scrollToView).toHaveBeenCalledTimes(1));
  });

  it('includes its initial value', async () => {
    await renderInWorkspace(<SelfSubmittingForm fields={fields} initialValues={{ 29: 'Taxi' }} />);

    await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ 29: 'Taxi' }));
  });
});

describe('photo', () => {
  it('is reduced before it is stored', async () => {
    await renderField({ type: 'photo' });
    await addLibraryPhotos({ width: 3000, height: 4000 });

    expect((await submitValues()).answer).toHaveLength(1);
    expect(jest.mocked(ImageManipulator.manipulate).mock.results[0]?.value.resize).toHaveBeenCalledWith({
      height: 2048,
    });
  });

  it('is submitted if Submit is pressed while it is being stored', async () => {
    jest
      .spyOn(localImages, 'writeBase64')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 800)));
    await renderField({ type: 'photo' });
    await addLibraryPhotos({ width: 30, height: 40 });

    expect((await submitValues()).answer).toHaveLength(1);
  });

  it('is refused above the pixel limit', async () => {
    await renderField({ type: 'photo' });
    await addLibraryPhotos({ width: 9000, height: 9000 });

    expect(await screen.findByText('A photo can have at most 64 megapixels.')).toBeVisible();
  });

  it('is removed after a confirmation', async () => {
    await renderField({ type: 'photo' });
    await addLibraryPhotos({ width: 30, height: 40 });
    await pressButton('Remove photo 1');
    await pressButton('Remove');

    await waitFor(() => expect(onChange).toHaveBeenLastCalledWith({}));
  });

  it('offers the settings when the camera is denied', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValueOnce(DENIED_PERMISSION);
    await renderField({ type: 'photo' });
    await pressButton('Add a photo to Answer');
    await pressButton('Take a photo');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('signature', () => {
  it('stores a separate image for each of two fields', async () => {
    const fields = ['tenant', 'owner'].map((key) => buildField({ key, label: key, type: 'signature' }));
    await renderInWorkspace(<TestForm fields={fields} />);
    await drawSignature('tenant', 'T');
    await waitFor(() => expect(screen.UNSAFE_queryAllByType(SignatureCanvas).length).toBe(0));
    await drawSignature('owner', 'O');

    const attachmentIds = Object.values(await submitValues()) as string[];

    const images = await Promise.all(attachmentIds.map(localImages.readBytes));
    expect(images.map((bytes) => String.fromCharCode(...new Uint8Array(bytes!)))).toEqual(['T', 'O']);
  });

  it('stays on screen if the device cannot store it', async () => {
    jest.spyOn(localImages, 'writeBase64').mockRejectedValueOnce(new Error('No space left on device'));
    await renderField({ type: 'signature' });
    await drawSignature('Answer', 'T');

    expect(await screen.findByText(/The signature could not be saved/)).toBeOnTheScreen();
  });
});

describe('QR value', () => {
  it('is filled once by a scan and retains leading zeros', async () => {
    await renderField({ type: 'qrValue' });
    await pressButton('Scan');
    const { onBarcodeScanned } = screen.UNSAFE_getByType(CameraView).props;

    await act(async () => range(30).forEach(() => onBarcodeScanned({ data: '012345' })));

    expect(onChange.mock.calls).toEqual([[{ answer: '012345' }]]);
  });

  it('can be typed in the scanner when the camera is denied', async () => {
    await renderField({ type: 'qrValue' });

    await jest.mocked(useCameraPermissions).withImplementation(
      () => [DENIED_PERMISSION, jest.fn(), jest.fn()],
      async () => {
        await pressButton('Scan');
        await typeText('Code', '00B-14');
        await pressButton('Continue');
      },
    );

    expect(onChange).toHaveBeenLastCalledWith({ answer: '00B-14' });
  });
});

describe('properties', () => {
  it('replaces the options by a pasted list and drops a default that it lacks', async () => {
    await renderProperties({ type: 'choice', options: ['Good'], defaultValue: 'Good' });
    await userEvent.paste(screen.getByLabelText('Options'), WEEKDAYS.join('\n'));

    expect(onChange).toHaveBeenLastCalledWith(expect.objectContaining({ options: WEEKDAYS, defaultValue: null }));
  });

  it.each([
    ['date', 'Today', 'today'],
    ['user', 'Me', 'me'],
  ] as const)('sets the default of a %s to %s', async (type, label, defaultValue) => {
    await renderProperties({ type });
    await pressControl(label, 'radio');

    expect(onChange).toHaveBeenLastCalledWith(expect.objectContaining({ defaultValue }));
  });

  it('shows an error for a maximum below the minimum', async () => {
    await renderProperties({ type: 'number', min: 10 });
    await typeText('Maximum', '5');

    expect(screen.getByText('Must not be below the minimum')).toBeVisible();
  });
});

it('marks a displayed value that changed after an approval', async () => {
  await renderInWorkspace(<FieldValueList fields={[buildField()]} values={{ answer: 'a' }} changedKeys={['answer']} />);

  expect(screen.getByText('Changed after approval')).toBeVisible();
});
