import { difference, mapKeys } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import type { FieldDef } from '@/lib/api/generated';
import { deleteLocalAttachment } from '@/lib/attachments/attachments';
import { type FieldValues, getAttachmentIds, pickFilledValues } from '@/lib/fields/values';
import { triggerHaptic } from '@/lib/platform/haptics';

/** react-hook-form reserves some names that are valid field keys, such as "root" and "constructor". */
const INPUT_NAME_PREFIX = 'field_';

export function getInputName(fieldKey: string): string {
  return INPUT_NAME_PREFIX + fieldKey;
}

type FieldFormOptions = {
  fields: readonly FieldDef[];
  /** Read on the first render only. */
  initialValues: FieldValues;
  /** Called on every keystroke, with values that may be invalid and that restore the form as `initialValues`. */
  onValuesChange?: (values: FieldValues) => void;
  /** For a form whose values are never stored, such as a preview. Its new images are deleted when it unmounts. */
  isTemporary?: boolean;
};

export type FieldFormController = {
  control: Control<FieldValues>;
  /** Makes `submit` wait for `task`, such as the conversion of a photo that is not in the values yet. */
  registerTask: (task: Promise<void>) => void;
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
  const form = useForm<FieldValues>({ defaultValues: mapKeys(firstValues, (_, key) => getInputName(key)) });
  const tasksRef = useRef<Promise<void>[]>([]);
  const isSubmittingRef = useRef(false);

  const registerTask = useCallback((task: Promise<void>) => void tasksRef.current.push(task), []);

  function getValues(): FieldValues {
    const values = mapKeys(form.getValues(), (_, inputName) => inputName.slice(INPUT_NAME_PREFIX.length));
    return pickFilledValues(fields, values);
  }

  async function submitValues(onValid: (values: FieldValues) => unknown): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await Promise.all(tasksRef.current.splice(0));
      await form.handleSubmit(
        () => onValid(getValues()),
        () => triggerHaptic('error'),
      )();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const reportValues = useEffectEvent(() => onValuesChange?.(getValues()));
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
    const newIds = difference(getAttachmentIds(fields, getValues()), getAttachmentIds(fields, firstValues));
    for (const attachmentId of newIds) void deleteLocalAttachment(attachmentId);
  });
  useEffect(() => () => deleteTemporaryImages(), []);

  return { control: form.control, registerTask, getValues, submit: submitValues };
}
