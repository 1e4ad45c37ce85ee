import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldForm } from '@/components/fields/field-form';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { TextField } from '@/components/ui/inputs/text-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useFieldForm } from '@/hooks/fields/use-field-form';
import { useFormatContext } from '@/hooks/fields/use-format-context';
import { useLinkCreation } from '@/hooks/public-forms/use-public-links';
import { getErrorMessage } from '@/lib/api/errors';
import type { FieldDef, PublicLink } from '@/lib/api/generated';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { formatFieldValue, type FieldValues } from '@/lib/fields/values';
import { createId } from '@/lib/platform/ids';

const MAX_LABEL_LENGTH = 60;

type NewLinkFormProps = { processId: string; fields: FieldDef[]; onCreated: (link: PublicLink) => void };

/** `fields` has the one field to fill in, or none. */
function LinkInputs({ processId, fields, onCreated }: NewLinkFormProps) {
  const { t } = useTranslation('publicForms');
  const [linkId] = useState(createId);
  const [values, setValues] = useState<FieldValues>({});
  const [typedLabel, setTypedLabel] = useState<string>();
  const form = useFieldForm({ fields, initialValues: {}, onValuesChange: setValues });
  const { mutate, isPending, error } = useLinkCreation(processId, linkId);

  const context = useFormatContext(fields, [values]);
  const valueText = fields.map((field) => formatFieldValue(field, values[field.key], context)).join('');
  const label = typedLabel ?? [...valueText].slice(0, MAX_LABEL_LENGTH).join('');

  function submitForm() {
    void form.submit((presetValues) => mutate({ label: label.trim() || null, presetValues }, { onSuccess: onCreated }));
  }

  return (
    <>
      {fields.length > 0 && <FieldForm form={form} fields={fields} />}
      <TextField
        label={t('create.label')}
        help={t('create.labelHelp')}
        placeholder={t('create.labelPlaceholder')}
        maxLength={MAX_LABEL_LENGTH}
        value={label}
        onChangeText={setTypedLabel}
      />
      <FormSubmit
        label={t('create.submit')}
        form={{ submitForm, isPending, errorMessage: error && getErrorMessage(error) }}
      />
    </>
  );
}

function NewLinkForm({ fields, ...props }: NewLinkFormProps) {
  const { t } = useTranslation('publicForms');
  const [presetKey, setPresetKey] = useState<string>();
  const candidateFields = fields.filter(({ type }) => FIELD_HANDLERS[type].isIdentifier);
  const presetFields = candidateFields
    .filter(({ key }) => key === presetKey)
    .map((field) => ({ ...field, required: true }));

  return (
    <>
      {candidateFields.length > 0 && (
        <SelectField
          label={t('create.preset')}
          help={t('create.presetHelp')}
          placeholder={t('create.noPreset')}
          options={candidateFields.map(({ key, label }) => ({ value: key, label }))}
          value={presetKey}
          onChange={setPresetKey}
          onClear={() => setPresetKey(undefined)}
        />
      )}
      <LinkInputs key={presetKey} fields={presetFields} {...props} />
    </>
  );
}

export function NewLinkSheet({
  isOpen,
  onClose,
  ...props
}: NewLinkFormProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('publicForms');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('create.title')} subtitle={t('create.subtitle')}>
      <NewLinkForm {...props} />
    </Sheet>
  );
}
