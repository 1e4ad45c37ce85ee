import { difference, mapKeys, omit } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Control, type FieldErrors, useForm } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand';

import type { FieldDef } from '@/lib/api/generated';
import { deleteLocalAttachment } from '@/lib/attachments/attachments';
import { evaluateForm, type FormState } from '@/lib/fields/rules/evaluation';
import { type FieldValues, getAttachmentIds, pickFilledValues } from '@/lib/fields/values';
import { triggerHaptic } from '@/lib/platform/haptics';

/** react-hook-form reserves some names that are valid field keys, such as "root" and "constructor". */
const INPUT_NAME_PREFIX = 'field_';

export function getInputName(fieldKey: string): string {
  return INPUT_NAME_PREFIX + fieldKey;
}

/** The state also has the values outside of `fields`, because a check can read them. */
function buildFormState(fields: readonly FieldDef[], inputValues: FieldValues): FormState {
  const state = evaluateForm(fields, inputValues);
  const fieldKeys = fields.map(({ key }) => key);
  return { ...state, values: { ...omit(inputValues, fieldKeys), ...state.values } };
}

type FieldFormOptions = {
  fields: readonly FieldDef[];
  /** Read on the first render only. The rules of `fields` can also read its keys that are not among `fields`. */
  initialValues: FieldValues;
  /** Called on every keystroke, with values that may be invalid and that restore the form as `initialValues`. */
  onValuesChange?: (values: FieldValues) => void;
  /** For a form whose values are never stored, such as a preview. Its new images are deleted when it unmounts. */
  isTemporary?: boolean;
};

export type FieldFormController = {
  control: Control<FieldValues>;
  stateStore: StoreApi<FormState>;
  /** Makes `submit` wait for `task`, such as the conversion of a photo that is not in the values yet. */
  registerTask: (task: Promise<void>) => void;
  waitForTasks: () => Promise<void>;
  /** Returns what a record would store: with calculated values, and without those of inactive fields. */
  getValues: () => FieldValues;
  /** Calls `onValid`, or shows the errors and scrolls to the first. It does nothing while an earlier call runs. */
  submit: (onValid: (values: FieldValues) => unknown) => Promise<void>;
};

/** The state of a FieldForm. Reported values omit blanks, and typing does not render the calling component. */
export function useFieldForm({
  fields,
  initialValues,
  onValuesChange,
  isTemporary,
}: FieldFormOptions): FieldFormController {
  const [firstValues] = useState(initialValues);
  const form = useForm<FieldValues>({
    defaultValues: mapKeys(firstValues, (_, key) => getInputName(key)),
    // It would focus the field that was mounted first, and a conditional field can be mounted at any time.
    shouldFocusError: false,
  });
  const [stateStore] = useState(() => createStore(() => buildFormState(fields, firstValues)));
  const tasksRef = useRef<Promise<void>[]>([]);
  const isSubmittingRef = useRef(false);

  const registerTask = useCallback((task: Promise<void>) => void tasksRef.current.push(task), []);

  async function waitForTasks(): Promise<void> {
    await Promise.all(tasksRef.current);
  }

  function getInputValues(): FieldValues {
    return mapKeys(form.getValues(), (_, inputName) => inputName.slice(INPUT_NAME_PREFIX.length));
  }

  function getValues(): FieldValues {
    return evaluateForm(fields, getInputValues()).values;
  }

  function reportErrors(errors: FieldErrors) {
    triggerHaptic('error');
    const firstInvalidName = fields.map(({ key }) => getInputName(key)).find((name) => errors[name]);
    if (firstInvalidName) form.setFocus(firstInvalidName);
  }

  async function submitValues(onValid: (values: FieldValues) => unknown): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await waitForTasks();
      await form.handleSubmit(() => onValid(getValues()), reportErrors)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const updateState = useEffectEvent(() => stateStore.setState(buildFormState(fields, getInputValues())));
  useEffect(() => updateState(), [fields]);

  // The values of inactive fields are reported too, so that a draft restores them if their field is shown again.
  const reportValues = useEffectEvent(() => {
    updateState();
    const enteredFields = fields.filter((field) => !field.calculation);
    onValuesChange?.({
      ...pickFilledValues(enteredFields, getInputValues()),
      ...pickFilledValues(fields, stateStore.getState().values),
    });
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') reportValues();
        },
      }),
    [form],
  );

  const deleteTemporaryImages = useEffectEvent(() => {
    if (!isTemporary) return;
    const newIds = difference(getAttachmentIds(fields, getInputValues()), getAttachmentIds(fields, firstValues));
    for (const attachmentId of newIds) void deleteLocalAttachment(attachmentId);
  });
  useEffect(() => () => deleteTemporaryImages(), []);

  return { control: form.control, stateStore, registerTask, waitForTasks, getValues, submit: submitValues };
}
