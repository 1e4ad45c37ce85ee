import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldEditorProps } from '@/components/designer/properties/field-properties';
import { TextField } from '@/components/ui/inputs/text-field';
import { getSectionAt, getSectionHeading, listSectionFieldIds, setSection } from '@/lib/designer/draft-sections';

const MAX_HEADING_LENGTH = 200;

/** Remount it when the field moves. */
export function SectionInput({ editor, field }: FieldEditorProps) {
  const { t } = useTranslation('designer');
  const index = editor.draft.fields.indexOf(field);
  const [text, setText] = useState(getSectionHeading(editor.draft, index) ?? '');
  // Captured once, because a partly typed heading can equal that of the next section, which would then be renamed too.
  const [fieldIds] = useState(() => listSectionFieldIds(editor.draft, index));

  function changeText(nextText: string) {
    setText(nextText);
    editor.setDraft((draft) => setSection(draft, fieldIds, nextText.trim() || getSectionAt(draft, index - 1)));
  }

  return (
    <TextField
      label={t('section.label')}
      placeholder={t('section.placeholder')}
      help={t('section.help')}
      value={text}
      onChangeText={changeText}
      maxLength={MAX_HEADING_LENGTH}
      enterKeyHint="done"
    />
  );
}
