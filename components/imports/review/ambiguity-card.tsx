import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { InlineIcon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Columns } from '@/components/ui/layout/columns';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { ColumnOverride, ImportColumn, Interpretation } from '@/lib/api/generated';
import { triggerHaptic } from '@/lib/platform/haptics';
import { mergeClassNames } from '@/lib/ui/class-names';

type AmbiguityCardProps = {
  column: ImportColumn;
  override: ColumnOverride;
  onChange: (override: ColumnOverride) => void;
};

/** Asks how to read a column. It renders nothing if the file leaves no doubt. */
export function AmbiguityCard({ column: { header, ambiguity }, override, onChange }: AmbiguityCardProps) {
  const { t } = useTranslation('imports');
  const { formatCalendarDate, locale } = useFormatter();
  if (!ambiguity) return null;
  const question = t('ambiguity.question', { text: ambiguity.cellText });

  /** A number has no grouping, which would look as ambiguous as the cell. */
  function formatInterpretation({ value }: Interpretation): string {
    if (typeof value === 'number') return value.toLocaleString(locale, { useGrouping: false });
    return typeof value === 'string' ? formatCalendarDate(value) : t('ambiguity.invalid');
  }

  function selectNotation({ notation }: Interpretation) {
    triggerHaptic('selection');
    onChange({ ...override, notation });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={override.notation ? 'check' : 'help'}
          tone={override.notation ? 'success' : 'warning'}
          size="large"
        />
        <View className="flex-1">
          <Text variant="bodyMedium">{question}</Text>
          <Text variant="meta" tone="muted">
            {t('ambiguity.scope', { header })}
          </Text>
        </View>
      </View>
      <Columns role="radiogroup" aria-label={question}>
        {ambiguity.interpretations.map((interpretation) => {
          const isSelected = interpretation.notation === override.notation;
          return (
            <Pressable
              key={interpretation.notation}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectNotation(interpretation)}
              className={mergeClassNames(
                'grow gap-0.5 rounded-field border px-3 py-2.5',
                isSelected ? 'border-primary bg-accent-tint' : 'border-border',
              )}
            >
              <Text variant="bodyStrong" tone={isSelected ? 'accent' : 'foreground'}>
                {formatInterpretation(interpretation)}
              </Text>
              <View className="flex-row items-center gap-1">
                <Text variant="meta" tone={isSelected ? 'accent' : 'muted'} className="flex-1">
                  {t(`ambiguity.notations.${interpretation.notation}`)}
                </Text>
                <InlineIcon
                  name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                  size={18}
                  tone={isSelected ? 'accent' : 'muted'}
                />
              </View>
            </Pressable>
          );
        })}
      </Columns>
    </Card>
  );
}
