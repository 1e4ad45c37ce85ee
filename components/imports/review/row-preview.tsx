import { clamp, compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RejectedRowCard } from '@/components/imports/rejected-row-card';
import { Card } from '@/components/ui/card';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';
import { useFormatContext } from '@/hooks/fields/use-format-context';
import { useCountOptions } from '@/hooks/imports/use-count-options';
import { useFontScale } from '@/hooks/ui/use-font-scale';
import type { ImportPreview } from '@/lib/api/generated';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { formatFieldValue } from '@/lib/fields/values';

const CHARACTER_WIDTH = 9;
const CELL_PADDING = 28;
const MAX_COLUMN_WIDTH = 220;

function SampleTable({ preview: { columns, sampleRows } }: { preview: ImportPreview }) {
  const { t } = useTranslation('imports');
  const fontScale = useFontScale();
  const fields = compact(columns.map(({ field }) => field));
  const context = useFormatContext(
    fields,
    sampleRows.map(({ values }) => values),
  );

  const tableColumns = fields.map((field) => {
    const texts = sampleRows.map(({ values }) => formatFieldValue(field, values[field.key], context) || '–');
    const textWidth = Math.max(field.label.length, ...texts.map((text) => text.length)) * CHARACTER_WIDTH;
    const width = clamp(textWidth + CELL_PADDING, MAX_COLUMN_WIDTH) * fontScale;
    const isNumeric = FIELD_HANDLERS[field.type].operandKind === 'number';
    const style = { width, flexGrow: 1, textAlign: isNumeric ? 'right' : 'left' } as const;
    return { field, texts, style };
  });

  return (
    <Card className="overflow-hidden p-0">
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        <View role="table" aria-label={t('preview.title')} className="grow">
          <View role="row" className="flex-row">
            {tableColumns.map(({ field, style }) => (
              <Text
                key={field.key}
                role="columnheader"
                variant="caption"
                tone="muted"
                numberOfLines={1}
                style={style}
                className="px-3.5 py-2.5"
              >
                {field.label}
              </Text>
            ))}
          </View>
          {sampleRows.map((row, rowIndex) => (
            <View key={row.number} role="row" className="flex-row border-t border-border/50">
              {tableColumns.map(({ field, texts, style }) => (
                <Text
                  key={field.key}
                  role="cell"
                  variant="label"
                  numberOfLines={1}
                  style={style}
                  className="px-3.5 py-2.5 font-normal"
                >
                  {texts[rowIndex]}
                </Text>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

/** The first rows as they would be stored, and the first that would be rejected. */
export function RowPreview({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation('imports');
  const getCountOptions = useCountOptions();
  const { sampleRows, rejectedRows, rejectedCount } = preview;

  return (
    <>
      {sampleRows.length > 0 && (
        <View className="gap-2">
          <SectionCaption>{t('preview.title')}</SectionCaption>
          <SampleTable preview={preview} />
        </View>
      )}
      {rejectedCount > 0 && (
        <View className="gap-2">
          <SectionCaption>{t('preview.rejected', getCountOptions(rejectedCount))}</SectionCaption>
          {rejectedRows.map((row) => (
            <RejectedRowCard key={row.number} row={row} />
          ))}
          <Text variant="meta" tone="muted" className="px-3.5">
            {t('preview.footnote')}
          </Text>
        </View>
      )}
    </>
  );
}
