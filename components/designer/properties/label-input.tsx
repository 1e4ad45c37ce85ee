import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/inputs/text-field';
import type { FieldDef } from '@/lib/api/generated';
import { getFieldTypeName } from '@/lib/fields/definitions';

const MAX_LABEL_LENGTH = 200;

type LabelInputProps = {
  field: FieldDef;
  isSaved?: boolean;
  error: string | undefined;
  onChange: (changes: { label: string }) => void;
};

/** Focuses and selects a label that is still the name of its type, unless it was saved as that. */
export function LabelInput({ field, isSaved, error, onChange }: LabelInputProps) {
  const { t } = useTranslation('designer');
  const hasInitialLabel = !isSaved && field.label === getFieldTypeName(field.type);

  return (
    <TextField
      label={t('properties.label')}
      value={field.label}
      onChangeText={(label) => onChange({ label })}
      error={error}
      maxLength={MAX_LABEL_LENGTH}
      autoFocus={hasInitialLabel}
      selectTextOnFocus={hasInitialLabel}
      enterKeyHint="done"
    />
  );
}
