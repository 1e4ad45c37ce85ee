import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColumnsEditor } from '@/components/designer/columns/columns-editor';
import { LabelInput } from '@/components/designer/properties/label-input';
import { CalculationEditor } from '@/components/designer/rules/calculation-editor';
import { ChecksEditor } from '@/components/designer/rules/checks-editor';
import { SectionInput } from '@/components/designer/rules/section-input';
import { VisibilityEditor } from '@/components/designer/rules/visibility-editor';
import { FieldTypeProperties } from '@/components/fields/field-type-properties';
import { Icon } from '@/components/ui/icon';
import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { TextField } from '@/components/ui/inputs/text-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { MoreOptions } from '@/components/ui/more-options';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { FieldDef, Process } from '@/lib/api/generated';
import { getSectionHeading } from '@/lib/designer/draft-sections';
import { listRestrictableRoles } from '@/lib/designer/form-design';
import { getHiddenRoleIds, listDefinitions, type DraftField } from '@/lib/designer/form-draft';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';

const MAX_HELP_TEXT_LENGTH = 500;

export type FieldEditorProps = { editor: FormEditor; field: DraftField };

function HiddenRolesField({ editor, field }: FieldEditorProps) {
  const { t } = useTranslation('designer');
  const roles = listRestrictableRoles(useSnapshot().roles, editor.design);
  const hiddenRoleIds = getHiddenRoleIds(field, editor.design);
  if (roles.length === 0) return null;

  return (
    <FieldFrame
      label={t('properties.hiddenFrom')}
      help={t(field.definition.calculation ? 'calculation.hiddenFromHelp' : 'properties.hiddenFromHelp')}
    >
      <ChipRow isWrapping>
        {roles.map((role) => {
          const isHidden = hiddenRoleIds.includes(role.id);
          return (
            <Chip
              key={role.id}
              role="checkbox"
              aria-label={t('canvas.hiddenFrom', { roles: role.name })}
              label={role.name}
              icon={isHidden ? 'visibility-off' : undefined}
              isSelected={isHidden}
              onPress={() => editor.setRoleHidden(field.id, role.id, !isHidden)}
            />
          );
        })}
      </ChipRow>
    </FieldFrame>
  );
}

export function FieldProperties({ process, editor, field }: FieldEditorProps & { process: Process }) {
  const { t } = useTranslation('designer');
  const { definition } = field;
  const errors = editor.errorsByFieldId.get(field.id);
  const isKeyFrozen = process.currentWorkflowVersionId !== null && definition.key === field.savedKey;
  const index = editor.draft.fields.indexOf(field);
  const hasRules = Boolean(
    definition.visibilityCondition ?? definition.checks ?? getSectionHeading(editor.draft, index),
  );
  // The calculation leads the properties of a calculated field, and does not move while it is edited.
  const [wasCalculated] = useState(Boolean(definition.calculation));
  const canBeTitle = !FIELD_HANDLERS[definition.type].getAttachmentIds;

  function updateDefinition(changes: Partial<FieldDef>) {
    editor.setDefinition(field.id, { ...definition, ...changes });
  }

  const ruleProps = { field: definition, fields: listDefinitions(editor.draft), onChange: updateDefinition };
  const calculationEditor = <CalculationEditor {...ruleProps} error={errors?.calculation} />;

  return (
    <View className="gap-4">
      <LabelInput
        field={definition}
        isSaved={field.savedKey !== null}
        error={errors?.label}
        onChange={updateDefinition}
      />
      {wasCalculated && calculationEditor}
      {definition.columns && <ColumnsEditor {...ruleProps} editor={editor} error={errors?.columns} />}
      <ListGroup>
        {!definition.calculation && (
          <SwitchRow
            title={t('properties.required')}
            value={definition.required ?? false}
            onChange={(required) => updateDefinition({ required })}
          />
        )}
        {canBeTitle && (
          <SwitchRow
            title={t('properties.title')}
            value={editor.draft.titleFieldId === field.id}
            onChange={(isTitle) => editor.setTitleField(isTitle ? field.id : null)}
          />
        )}
      </ListGroup>
      <FieldTypeProperties field={definition} onChange={updateDefinition} />
      <TextField
        label={t('properties.helpText')}
        placeholder={t('properties.helpTextPlaceholder')}
        value={definition.helpText ?? ''}
        onChangeText={(helpText) => updateDefinition({ helpText: helpText || null })}
        maxLength={MAX_HELP_TEXT_LENGTH}
        enterKeyHint="done"
      />
      <HiddenRolesField editor={editor} field={field} />
      <TextField
        label={t('properties.key')}
        help={t(isKeyFrozen ? 'properties.keyPublished' : 'properties.keyHelp')}
        value={definition.key}
        onChangeText={(key) => editor.setKey(field.id, key)}
        error={errors?.key}
        isDisabled={isKeyFrozen}
        trailing={isKeyFrozen && <Icon name="lock" size={18} tone="muted" />}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <MoreOptions isInitiallyExpanded={hasRules}>
        <SectionInput key={index} editor={editor} field={field} />
        <VisibilityEditor {...ruleProps} error={errors?.visibilityCondition} />
        {!wasCalculated && calculationEditor}
        <ChecksEditor {...ruleProps} error={errors?.checks} />
      </MoreOptions>
    </View>
  );
}
