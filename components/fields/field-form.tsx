import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FIELD_VIEWS } from '@/components/fields/field-views';
import { FormField } from '@/components/fields/form-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { Text } from '@/components/ui/text';
import type { FieldFormController } from '@/hooks/fields/use-field-form';
import { useRenderLimit } from '@/hooks/ui/scrolling/use-render-limit';
import type { FieldDef } from '@/lib/api/generated';
import { groupConsecutiveFields, listSections } from '@/lib/fields/sections';

const FIRST_SCREEN_FIELD_COUNT = 10;

/** A field is validated only once it is mounted, so a submission waits until all of `fields` are. */
function useRenderedFields(fields: readonly FieldDef[], { registerTask }: FieldFormController): FieldDef[] {
  const renderedFields = fields.slice(0, useRenderLimit(fields.length, FIRST_SCREEN_FIELD_COUNT));
  const isComplete = renderedFields.length === fields.length;

  useEffect(() => {
    if (isComplete) return;
    let completeTask: (() => void) | undefined;
    registerTask(new Promise((resolve) => (completeTask = resolve)));
    return completeTask;
  }, [isComplete, registerTask]);

  return renderedFields;
}

type FieldFormProps = {
  form: FieldFormController;
  fields: readonly FieldDef[];
  /** These fields are shown with their value, which is not validated. */
  readOnlyKeys?: readonly string[];
};

export function FieldForm({ form, fields, readOnlyKeys = [] }: FieldFormProps) {
  const inactiveKeys = useStore(
    form.stateStore,
    useShallow((state) => state.inactiveKeys),
  );
  const renderedFields = useRenderedFields(fields, form);
  const isEditable = (key: string) => !readOnlyKeys.includes(key);
  const isRow = (field: FieldDef) => Boolean(FIELD_VIEWS[field.type].isRow) && isEditable(field.key);

  function renderField(field: FieldDef) {
    return (
      <FormField
        key={field.key}
        field={field}
        isReadOnly={!isEditable(field.key)}
        appliesChecks={isEditable(field.key) || (field.checks ?? []).some((check) => isEditable(check.fieldKey))}
        control={form.control}
        stateStore={form.stateStore}
        registerTask={form.registerTask}
        Subform={FieldForm}
      />
    );
  }

  return (
    <View className="gap-7">
      {listSections(renderedFields, inactiveKeys).map((section) => (
        <View key={section.key} className="gap-4">
          {section.title ? (
            <Text role="heading" aria-level={2} variant="subheading" className="-mb-1">
              {section.title}
            </Text>
          ) : null}
          {groupConsecutiveFields(section.fields, (field, predecessor) => isRow(field) && isRow(predecessor)).map(
            (group) =>
              isRow(group[0]) ? (
                <ListGroup key={group[0].key}>{group.map(renderField)}</ListGroup>
              ) : (
                renderField(group[0])
              ),
          )}
        </View>
      ))}
    </View>
  );
}
