import { memo, useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';

import { FieldValue } from '@/components/fields/field-value';
import { FIELD_VIEWS } from '@/components/fields/field-views';
import { Icon } from '@/components/ui/icon';
import { FieldBox, FieldFrame } from '@/components/ui/inputs/field-frame';
import { ListGroup } from '@/components/ui/lists/list-group';
import { type FieldFormController, getInputName } from '@/hooks/fields/use-field-form';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { ScrollToViewContext } from '@/hooks/ui/use-scroll-container';
import type { FieldDef } from '@/lib/api/generated';
import { validateValue } from '@/lib/fields/validation';
import { getValueIssueMessage } from '@/lib/fields/value-issues';

type EditableFieldProps = Pick<FieldFormController, 'control' | 'registerTask'> & { field: FieldDef };

/** Subscribes to one value and its error, so that a keystroke renders no other field. */
const EditableField = memo(function EditableField({ field, control, registerTask }: EditableFieldProps) {
  const { Input } = FIELD_VIEWS[field.type];
  const formatter = useFormatter();
  const scrollToView = useContext(ScrollToViewContext);
  const containerRef = useRef<View>(null);
  const textInputRef = useRef<TextInput>(null);

  function getErrorMessage(currentValue: unknown): string | undefined {
    const issue = validateValue(field, currentValue);
    return issue && getValueIssueMessage(issue, formatter);
  }

  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: getInputName(field.key), rules: { validate: getErrorMessage } });

  // react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(ref, () => ({
    focus() {
      if (textInputRef.current) textInputRef.current.focus();
      else Keyboard.dismiss();
      if (containerRef.current) scrollToView?.(containerRef.current);
    },
  }));

  return (
    <View ref={containerRef} collapsable={false}>
      <Input
        field={field}
        value={value ?? null}
        onChange={onChange}
        error={error?.message}
        textInputRef={textInputRef}
        registerTask={registerTask}
      />
    </View>
  );
});

function ReadOnlyField({ field, value }: { field: FieldDef; value: unknown }) {
  const { t } = useTranslation('fields');
  return (
    <FieldFrame label={field.label} help={t('values.locked')}>
      <FieldBox className="gap-3 border-transparent bg-muted/10 py-2.5">
        <View className="flex-1 items-start">
          <FieldValue field={field} value={value} />
        </View>
        <Icon name="lock" size={18} tone="muted" />
      </FieldBox>
    </FieldFrame>
  );
}

/** Puts consecutive fields for which `isRow` holds into one group, and every other field into its own. */
function groupRows(fields: readonly FieldDef[], isRow: (field: FieldDef) => boolean): [FieldDef, ...FieldDef[]][] {
  const groups: [FieldDef, ...FieldDef[]][] = [];
  for (const field of fields) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isRow(lastGroup[0]) && isRow(field)) lastGroup.push(field);
    else groups.push([field]);
  }
  return groups;
}

type FieldFormProps = {
  form: FieldFormController;
  fields: readonly FieldDef[];
  /** These fields are shown with their value and are not validated. */
  readOnlyKeys?: readonly string[];
};

export function FieldForm({ form, fields, readOnlyKeys = [] }: FieldFormProps) {
  const isReadOnly = (field: FieldDef) => readOnlyKeys.includes(field.key);
  const isRow = (field: FieldDef) => Boolean(FIELD_VIEWS[field.type].isRow) && !isReadOnly(field);
  const values = form.getValues();

  function renderField(field: FieldDef) {
    if (isReadOnly(field)) return <ReadOnlyField key={field.key} field={field} value={values[field.key]} />;
    return <EditableField key={field.key} field={field} control={form.control} registerTask={form.registerTask} />;
  }

  return (
    <View className="gap-4">
      {groupRows(fields, isRow).map((group) =>
        isRow(group[0]) ? <ListGroup key={group[0].key}>{group.map(renderField)}</ListGroup> : renderField(group[0]),
      )}
    </View>
  );
}
