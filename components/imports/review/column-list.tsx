import { useTranslation } from 'react-i18next';

import { getFieldIcon } from '@/components/fields/field-views';
import { Banner } from '@/components/ui/feedback/banner';
import { IconTile } from '@/components/ui/icon-tile';
import { SelectTrigger } from '@/components/ui/inputs/pickers/select-trigger';
import type { SelectTriggerProps } from '@/components/ui/inputs/pickers/trigger-props';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { ColumnOverride, ImportColumn, ImportPreview, Process } from '@/lib/api/generated';
import { zColumnOverride } from '@/lib/api/generated/zod.gen';
import { getFieldTypeName } from '@/lib/fields/definitions';
import { getSubmissionFields } from '@/lib/snapshots/lookups';

const NEW_FIELD_TYPES = zColumnOverride.shape.fieldType.unwrap().options;

type ColumnRowProps<Value extends string> = Omit<SelectTriggerProps<Value>, 'label' | 'children'> & {
  column: ImportColumn;
};

function ColumnRow<Value extends string>({ column: { header, field }, ...triggerProps }: ColumnRowProps<Value>) {
  const { t } = useTranslation('imports');
  const selectedOption = triggerProps.options.find(({ value }) => value === triggerProps.value);

  return (
    <SelectTrigger label={t('columns.label', { header })} placeholder={t('columns.skip')} {...triggerProps}>
      <ListRow
        leading={
          <IconTile
            icon={field ? getFieldIcon(field.type) : 'block'}
            tone={field ? 'accent' : 'neutral'}
            size="small"
          />
        }
        title={header.replaceAll('_', ' ')}
        value={selectedOption?.label ?? t('columns.skip')}
        hasChevron
      />
    </SelectTrigger>
  );
}

type ColumnListProps = {
  preview: ImportPreview;
  process: Process | undefined;
  onChange: (override: ColumnOverride) => void;
};

/** Each column with its field of `process`, or with the type of its new field. */
export function ColumnList({ preview, process, onChange }: ColumnListProps) {
  const { t } = useTranslation('imports');
  const fields = getSubmissionFields(useSnapshot(), process);
  const isImportable = (key: string) => preview.importableFieldKeys.includes(key);
  const fieldOptions = fields.filter(({ key }) => isImportable(key)).map(({ key, label }) => ({ value: key, label }));
  const typeOptions = NEW_FIELD_TYPES.map((type) => ({ value: type, label: getFieldTypeName(type) }));

  function renderRow(column: ImportColumn) {
    const { index, field } = column;
    const rowProps = { column, onClear: () => onChange({ index, isSkipped: true }) };
    return process ? (
      <ColumnRow
        key={index}
        {...rowProps}
        options={fieldOptions}
        value={field?.key}
        onChange={(fieldKey) => onChange({ index, fieldKey })}
      />
    ) : (
      <ColumnRow
        key={index}
        {...rowProps}
        options={typeOptions}
        value={NEW_FIELD_TYPES.find((type) => type === field?.type)}
        onChange={(fieldType) => onChange({ index, fieldType })}
      />
    );
  }

  return (
    <>
      {fields
        .filter(({ key }) => preview.missingFieldKeys.includes(key))
        .map(({ key, label }) => (
          <Banner
            key={key}
            tone="danger"
            message={t(isImportable(key) ? 'columns.missing' : 'columns.notImportable', { label })}
          />
        ))}
      <ListGroup caption={t('columns.title')}>{preview.columns.map(renderRow)}</ListGroup>
    </>
  );
}
