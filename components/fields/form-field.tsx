import { memo, useContext, useImperativeHandle, useRef, type ComponentType } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { CalculatedOutput, LockedOutput } from '@/components/fields/field-outputs';
import type { SubformProps } from '@/components/fields/field-view';
import { FIELD_VIEWS } from '@/components/fields/field-views';
import { type FieldFormController, getInputName } from '@/hooks/fields/use-field-form';
import { ScrollToViewContext } from '@/hooks/ui/scrolling/use-scroll-container';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { FieldDef } from '@/lib/api/generated';
import { findFailedCheck } from '@/lib/fields/rules/evaluation';
import { validateValue } from '@/lib/fields/validation';
import { getValueIssueMessage } from '@/lib/fields/value-issues';

type FormFieldProps = Pick<FieldFormController, 'control' | 'stateStore' | 'registerTask'> & {
  field: FieldDef;
  isReadOnly: boolean;
  /** False if the member can change neither side of the field's checks. */
  appliesChecks: boolean;
  Subform: ComponentType<SubformProps>;
};

/** Subscribes to one value and its error, so that a keystroke renders only the fields whose output it changes. */
export const FormField = memo(function FormField(props: FormFieldProps) {
  const { field, isReadOnly, appliesChecks, control, stateStore, ...inputProps } = props;
  const view = FIELD_VIEWS[field.type];
  const Output = field.calculation ? CalculatedOutput : LockedOutput;
  const Input = field.calculation || isReadOnly ? Output : view.Input;
  // Renders again after a language change, because `getValueIssueMessage` translates outside React.
  useTranslation();
  const formatter = useFormatter();
  const scrollToView = useContext(ScrollToViewContext);
  const containerRef = useRef<View>(null);
  const textInputRef = useRef<TextInput>(null);

  const calculatedValue = useStore(stateStore, ({ values }) => (field.calculation ? values[field.key] : undefined));
  const checkMessage = useStore(stateStore, ({ values }) =>
    appliesChecks ? findFailedCheck(field, values)?.message : undefined,
  );
  const getValue = (enteredValue: unknown) => (field.calculation ? calculatedValue : enteredValue) ?? null;

  function getErrorMessage(enteredValue: unknown): string | undefined {
    const issue = isReadOnly ? undefined : validateValue(field, getValue(enteredValue));
    return issue ? getValueIssueMessage(issue, formatter) : checkMessage;
  }

  const {
    field: { ref, value, onChange },
    formState: { isSubmitted },
  } = useController({ control, name: getInputName(field.key), rules: { validate: getErrorMessage } });

  // `submit` calls `focus` on the first invalid field.
  useImperativeHandle(ref, () => ({
    focus() {
      if (textInputRef.current) textInputRef.current.focus();
      else Keyboard.dismiss();
      if (containerRef.current) scrollToView?.(containerRef.current);
    },
  }));

  // A picked value is complete at once, whereas a typed one can fail a check before its last digit.
  const earlyError = view.isRow ? checkMessage : undefined;

  return (
    <View ref={containerRef} collapsable={false}>
      <Input
        field={field}
        value={getValue(value)}
        onChange={onChange}
        error={isSubmitted ? getErrorMessage(value) : earlyError}
        textInputRef={textInputRef}
        {...inputProps}
      />
    </View>
  );
});
