import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { SegmentedControl } from '@/components/ui/inputs/segmented-control';
import { TextField } from '@/components/ui/inputs/text-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import type { NewProcess } from '@/lib/api/generated';
import { MAX_PROCESS_NAME_LENGTH } from '@/lib/processes/process-names';

const KINDS = ['lookupTable', 'process'] as const;

type NewProcessFieldsProps = { value: Required<NewProcess>; onChange: (value: Required<NewProcess>) => void };

export function NewProcessFields({ value, onChange }: NewProcessFieldsProps) {
  const { t } = useTranslation('imports');
  const selectedKind = value.isLookupTable ? 'lookupTable' : 'process';

  return (
    <>
      <TextField
        label={t('review.name')}
        maxLength={MAX_PROCESS_NAME_LENGTH}
        returnKeyType="done"
        value={value.name}
        onChangeText={(name) => onChange({ ...value, name })}
      />
      <FieldFrame label={t('review.kind')} isLabelHidden help={t(`review.kinds.${selectedKind}.help`)}>
        <SegmentedControl
          label={t('review.kind')}
          options={KINDS.map((kind) => ({ value: kind, label: t(`review.kinds.${kind}.label`) }))}
          value={selectedKind}
          onChange={(kind) => onChange({ ...value, isLookupTable: kind === 'lookupTable' })}
        />
      </FieldFrame>
      <ListGroup footnote={t('review.accessHelp')}>
        <SwitchRow
          title={t(`review.kinds.${selectedKind}.access`)}
          value={!value.isPrivate}
          onChange={(isShared) => onChange({ ...value, isPrivate: !isShared })}
        />
      </ListGroup>
    </>
  );
}
