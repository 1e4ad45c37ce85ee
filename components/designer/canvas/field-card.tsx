import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VisibilitySummary } from '@/components/designer/canvas/visibility-summary';
import { getFieldIcon } from '@/components/fields/field-views';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { DragHandle } from '@/components/ui/lists/sortable-list';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/ui/use-formatter';
import type { DraftField } from '@/lib/designer/form-draft';
import { summarizeField } from '@/lib/fields/definitions';
import { mergeClassNames } from '@/lib/ui/class-names';

type FieldCardProps = {
  field: DraftField;
  /** Comma-separated or a count, and empty if every role sees the field. */
  hiddenRoleNames: string;
  /** The visibility condition as a sentence, and empty if there is none. */
  conditionText: string;
  error: string | undefined;
  isTitle: boolean;
  isSelected: boolean;
  onSelect: (fieldId: string) => void;
};

export const FieldCard = memo(function FieldCard({
  field,
  hiddenRoleNames,
  conditionText,
  error,
  isTitle,
  isSelected,
  onSelect,
}: FieldCardProps) {
  const { t } = useTranslation('designer');
  const formatter = useFormatter();
  const label = field.definition.label.trim() || t('canvas.untitled');
  const summary = error ?? summarizeField(field.definition, formatter);

  return (
    <Card
      className={mergeClassNames(
        'flex-row items-center border-[1.5px] border-transparent p-0 pr-1.5',
        isSelected && 'border-primary',
        error && 'border-danger',
      )}
    >
      <Pressable
        aria-label={t('canvas.editField', { label })}
        accessibilityHint={summary}
        onPress={() => onSelect(field.id)}
        className="flex-1 flex-row items-center gap-3 rounded-card px-2.5 py-2"
      >
        <IconTile
          icon={field.definition.calculation ? 'calculate' : getFieldIcon(field.definition.type)}
          tone={error ? 'danger' : 'neutral'}
        />
        <View className="flex-1">
          <Text variant="bodyMedium" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="meta" tone={error ? 'danger' : 'muted'} numberOfLines={error ? undefined : 2}>
            {summary}
          </Text>
          {conditionText !== '' && !error && <VisibilitySummary condition={conditionText} />}
          {(isTitle || hiddenRoleNames !== '') && (
            <View className="flex-row flex-wrap gap-1 pb-0.5 pt-1">
              {isTitle && <Badge tone="accent" label={t('canvas.title')} />}
              {hiddenRoleNames !== '' && (
                <Badge tone="info" icon="visibility-off" label={t('canvas.hiddenFrom', { roles: hiddenRoleNames })} />
              )}
            </View>
          )}
        </View>
      </Pressable>
      <DragHandle label={label} />
    </Card>
  );
});
