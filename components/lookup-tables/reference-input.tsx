import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFrameProps, type FieldInputProps } from '@/components/fields/field-view';
import { ReferenceScanner } from '@/components/lookup-tables/reference-scanner';
import { ReferenceSearch } from '@/components/lookup-tables/reference-search';
import { ProcessIcon } from '@/components/processes/process-icon';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { Icon } from '@/components/ui/icon';
import { FieldBox, FieldFrame } from '@/components/ui/inputs/field-frame';
import { Pressable } from '@/components/ui/pressable';
import { FullScreenModal } from '@/components/ui/sheets/full-screen-modal';
import { Sheet } from '@/components/ui/sheets/sheet';
import { Text } from '@/components/ui/text';
import { useReferenceTitles } from '@/hooks/lookup-tables/use-reference-titles';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getProcessAccess } from '@/lib/access/process-access';
import { triggerHaptic } from '@/lib/platform/haptics';
import { findProcess } from '@/lib/snapshots/lookups';

export function ReferenceInput({ field, value, onChange, error }: FieldInputProps<string>) {
  const { t } = useTranslation(['lists', 'common', 'fields']);
  const snapshot = useSnapshot();
  const titlesByRecordId = useReferenceTitles([field], [{ [field.key]: value }]);
  const [openPicker, setOpenPicker] = useState<'search' | 'scanner' | null>(null);
  const closePicker = () => setOpenPicker(null);
  const table = findProcess(snapshot, field.lookupTableId);
  const valueText = value ? (titlesByRecordId[value] ?? t('reference.unknown')) : t('common:field.choose');

  function selectRecord(recordId: string | null) {
    triggerHaptic('selection');
    closePicker();
    onChange(recordId);
  }
  const clearAction = value ? { label: t('common:actions.clear'), onPress: () => selectRecord(null) } : undefined;

  if (!table || getProcessAccess(snapshot, table.id).read === 'none') {
    return (
      <FieldFrame {...getFrameProps(field, error)}>
        <Banner tone="neutral" icon="lock" message={t('reference.noAccess')} action={clearAction} />
      </FieldFrame>
    );
  }

  return (
    <FieldFrame {...getFrameProps(field, error)}>
      <FieldBox hasError={Boolean(error)} className="pl-0">
        <Pressable
          aria-label={`${field.label}: ${valueText}`}
          onPress={() => setOpenPicker('search')}
          className="flex-1 flex-row items-center gap-2.5 self-stretch py-2 pl-3"
        >
          {value ? <ProcessIcon process={table} size="small" /> : <Icon name="search" size={20} tone="muted" />}
          <Text tone={value ? 'foreground' : 'muted'} numberOfLines={2} className="flex-1">
            {valueText}
          </Text>
        </Pressable>
        <Button
          variant="plain"
          icon="qr-code-scanner"
          label={t('fields:qrValue.scan')}
          onPress={() => setOpenPicker('scanner')}
        />
      </FieldBox>
      <Sheet
        isOpen={openPicker === 'search'}
        onClose={closePicker}
        title={field.label}
        subtitle={table.name}
        isScrollable={false}
        footer={clearAction && !field.required && <Button variant="neutral" {...clearAction} />}
      >
        <ReferenceSearch table={table} value={value} onSelect={selectRecord} />
      </Sheet>
      <FullScreenModal isOpen={openPicker === 'scanner'} onClose={closePicker} label={t('fields:qrValue.scan')}>
        <ReferenceScanner
          title={field.label}
          table={table}
          isActive={openPicker === 'scanner'}
          onSelect={selectRecord}
          onClose={closePicker}
        />
      </FullScreenModal>
    </FieldFrame>
  );
}
