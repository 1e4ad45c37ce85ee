import { isEqual } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useEditorContext } from '@/components/workflows/editor-context';
import type { ConditionEditorController } from '@/hooks/conditions/use-condition-editor';
import type { StoredDraft } from '@/hooks/designer/use-stored-draft';
import { useGuardedClose } from '@/hooks/ui/sheets/use-guarded-close';
import type { WorkflowSheetDraft } from '@/lib/workflows/sheet-draft';

type FormSheetProps<Values extends FieldValues> = {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** The values of `form` without a restored draft. */
  savedValues: Values;
  conditionEditor: ConditionEditorController;
  storedDraft: StoredDraft<WorkflowSheetDraft<Values>>;
  onSubmit: () => void;
  onDelete?: () => void;
  children: ReactNode;
};

/** The frame of the step and transition forms. It stores their changes as a draft, and asks before it discards them. */
export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>) {
  const { title, submitLabel, form, savedValues, conditionEditor, storedDraft, onSubmit, onDelete, children } = props;
  const { control, getValues, subscribe } = form;
  const { text, rows, isDirty: isConditionDirty } = conditionEditor;
  const { initialDraft, storeDraft } = storedDraft;
  const { t } = useTranslation();
  const { sheet, closeSheet } = useEditorContext();
  const { isDirty, isSubmitting } = useFormState({ control });

  const hasChanges = isDirty || isConditionDirty || initialDraft !== null;
  const requestClose = useGuardedClose(sheet.isOpen && hasChanges, () => {
    // Leaving the screen can unmount the sheet before the effect below runs.
    storeDraft(null);
    closeSheet();
  });

  useEffect(() => {
    if (!sheet.isOpen) return storeDraft(null);

    function storeChanges(): void {
      const values = getValues();
      const condition = isConditionDirty ? { text, rows } : null;
      storeDraft(condition || !isEqual(values, savedValues) ? { values, baseValues: savedValues, condition } : null);
    }

    storeChanges();
    // Unlike `useWatch`, a subscription does not render the sheet on every keystroke.
    return subscribe({ formState: { values: true }, callback: storeChanges });
  }, [sheet.isOpen, isConditionDirty, text, rows, savedValues, getValues, subscribe, storeDraft]);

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
