import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { TextField } from '@/components/ui/inputs/text-field';
import type { Placeholder } from '@/lib/notifications/placeholders';
import {
  buildTokensByName,
  convertToEditorText,
  convertToTemplate,
  insertToken,
  splitTemplate,
  type TextSelection,
} from '@/lib/notifications/templates';

const MAX_TEMPLATE_LENGTH = 500;

type TemplateFieldProps = {
  value: string;
  onChange: (template: string) => void;
  placeholders: Map<string, Placeholder>;
  error: string | undefined;
};

export function TemplateField({ value, onChange, placeholders, error }: TemplateFieldProps) {
  const { t } = useTranslation('notifications');
  const selectionRef = useRef<TextSelection>(undefined);
  const unknownPart = splitTemplate(value).find(({ text, isPlaceholder }) => isPlaceholder && !placeholders.has(text));
  const tokensByName = buildTokensByName(placeholders.values());
  const editorText = convertToEditorText(value, tokensByName);

  function insertAtCaret(name: string) {
    const selection = selectionRef.current ?? { start: editorText.length, end: editorText.length };
    const { text, caretIndex } = insertToken(editorText, convertToEditorText(`{${name}}`, tokensByName), selection);
    const template = convertToTemplate(text, tokensByName);
    if (template.length > MAX_TEMPLATE_LENGTH) return;
    selectionRef.current = { start: caretIndex, end: caretIndex };
    onChange(template);
  }

  return (
    <View className="gap-2">
      <TextField
        label={t('rules.message')}
        placeholder={t('rules.messageHint')}
        help={unknownPart && t('rules.unknownPlaceholder', { placeholder: `{${unknownPart.text}}` })}
        error={error}
        multiline
        maxLength={editorText.length + MAX_TEMPLATE_LENGTH - value.length}
        value={editorText}
        onChangeText={(text) => onChange(convertToTemplate(text, tokensByName))}
        onSelectionChange={(event) => {
          selectionRef.current = event.nativeEvent.selection;
        }}
      />
      <ChipRow>
        {[...placeholders.values()].map(({ name, label }) => (
          <Chip
            key={name}
            icon="add"
            label={label}
            aria-label={t('rules.insert', { label })}
            onPress={() => insertAtCaret(name)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
