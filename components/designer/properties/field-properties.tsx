import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldTypeProperties } from '@/components/fields/field-type-properties';
import { Icon } from '@/components/ui/icon';
import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { TextField } from '@/components/ui/inputs/text-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { FieldDef, Process } from '@/lib/api/generated';
import { listRestrictableRoles } from '@/lib/designer/form-design';
import { getHiddenRoleIds, type DraftField } from '@/lib/designer/form-draft';
import { getFieldTypeName } from '@/lib/fields/definitions';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';

const MAX_LABEL_LENGTH = 200;
const MAX_HELP_TEXT_LENGTH = 500;

export type FieldEditorProps = { editor: FormEditor; field: DraftField };

function HiddenRolesField({ editor, field }: FieldEditorProps) {
  const { t } = useTranslation('designer');
  const roles = listRestrictableRoles(useSnapshot().roles, editor.design);
  const hiddenRoleIds = getHiddenRoleIds(field, editor.design);
  if (roles.length === 0) return null;

  return (
    <FieldFrame label={t('properties.hiddenFrom')} help={t('properties.hiddenFromHelp')}>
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
  const hasInitialLabel = field.savedKey === null && definition.label === getFieldTypeName(definition.type);
  const canBeTitle = !FIELD_HANDLERS[definition.type].getAttachmentIds;

  function updateDefinition(changes: Partial<FieldDef>) {
    editor.setDefinition(field.id, { ...definition, ...changes });
  }

  return (
    <View className="gap-4">
      <TextField
        label={t('properties.label')}
        value={definition.label}
        onChangeText={(label) => updateDefinition({ label })}
        error={errors?.label}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus={hasInitialLabel}
        selectTextOnFocus={hasInitialLabel}
        enterKeyHint="done"
      />
      <ListGroup>
        <SwitchRow
          title={t('properties.required')}
          value={definition.required ?? false}
          onChange={(required) => updateDefinition({ required })}
        />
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
    </View>
  );
}
