import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useEditorContext } from '@/components/workflows/editor-context';
import { useGuardedClose } from '@/hooks/ui/sheets/use-guarded-close';

type FormSheetProps = {
  title: string;
  submitLabel: string;
  isDirty: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  onDelete?: () => void;
  children: ReactNode;
};

/** The frame of the step and transition forms. It asks before it discards their changes. */
export function FormSheet({ title, submitLabel, isDirty, isSubmitting, onSubmit, onDelete, children }: FormSheetProps) {
  const { t } = useTranslation();
  const { sheet, closeSheet } = useEditorContext();
  const requestClose = useGuardedClose(sheet.isOpen && isDirty, closeSheet);

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={requestClose}
      title={title}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {onDelete && <Button variant="danger" label={t('actions.delete')} onPress={onDelete} className="grow" />}
          <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} className="grow-[4]" />
        </View>
      }
    >
      {children}
    </Sheet>
  );
}
