import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { TextField } from '@/components/ui/inputs/text-field';
import { Text } from '@/components/ui/text';
import type { ConditionEditorController } from '@/hooks/conditions/use-condition-editor';
import { getErrorMessage } from '@/lib/api/errors';
import { describeExpressionIssue } from '@/lib/expressions/describe-expression';

const EXCERPT_RADIUS = 24;
const END_MARKER = '\u00A0?\u00A0';

/** Repeats the text around a syntax error and marks the character at `position`, which counts code points. */
function ErrorExcerpt({ text, position }: { text: string; position: number }) {
  const characters = Array.from(text);
  const startIndex = Math.max(position - EXCERPT_RADIUS, 0);

  return (
    <View aria-hidden className="rounded-field bg-inset px-3.5 py-2.5">
      <Text variant="secondary">
        {startIndex > 0 ? '…' : ''}
        {characters.slice(startIndex, position).join('')}
        <Text variant="secondary" className="bg-danger font-bold text-card">
          {characters[position] ?? END_MARKER}
        </Text>
        {characters.slice(position + 1, position + EXCERPT_RADIUS).join('')}
      </Text>
    </View>
  );
}

export function ConditionTextInput({ editor }: { editor: ConditionEditorController }) {
  const { t } = useTranslation('workflows', { keyPrefix: 'conditions' });
  const { fields, text, check, checkError, changeText } = editor;
  const issue = check?.issues[0];
  const error = checkError ? getErrorMessage(checkError) : issue && describeExpressionIssue(issue, fields);

  return (
    <View className="gap-2">
      <TextField
        isLabelHidden
        multiline
        label={t('textLabel')}
        placeholder={'amount > 500 AND type = "Travel"'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        value={text}
        error={error}
        onChangeText={changeText}
      />
      {check && typeof issue?.position === 'number' && <ErrorExcerpt text={check.text} position={issue.position} />}
      <ChipRow>
        {fields.map((field) => (
          <Chip
            key={field.key}
            icon="add"
            label={field.label}
            aria-label={t('insertField', { field: field.label })}
            onPress={() => changeText(`${text.trimEnd()} ${field.key} `.trimStart())}
          />
        ))}
      </ChipRow>
      <Text variant="meta" tone="muted">
        {t('textHelp')}
      </Text>
    </View>
  );
}
