import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TableSettings, type TableSettingsValue } from '@/components/lookup-tables/table-settings';
import { AppearancePicker, type Appearance } from '@/components/processes/appearance-picker';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useProcessMutation } from '@/hooks/processes/use-process-mutation';
import { useProcessNavigation } from '@/hooks/processes/use-process-navigation';
import { useGuardedClose } from '@/hooks/ui/sheets/use-guarded-close';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { saveProcess, type Process } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { resolveProcessIcon } from '@/lib/processes/process-icons';
import { MAX_PROCESS_NAME_LENGTH } from '@/lib/processes/process-names';

const detailsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('processes:details.nameRequired') }),
  appearance: z.custom<Appearance>(),
  settings: z.custom<TableSettingsValue>(),
});

/** A process with an empty `name` is yet to be created. */
export type ProcessDetails = Pick<Process, 'id' | 'name' | 'icon' | 'color'> & Partial<TableSettingsValue>;

function getFormValues(process: ProcessDetails | null): z.infer<typeof detailsSchema> {
  const icon = resolveProcessIcon(process?.icon);
  const { isLookupTable = false, isAvailableOffline = false } = process ?? {};
  return {
    name: process?.name ?? '',
    appearance: { icon, color: process?.color ?? 'orange' },
    settings: { isLookupTable, isAvailableOffline },
  };
}

/** Null as `process` closes the sheet. */
export function ProcessDetailsSheet({ process, onClose }: { process: ProcessDetails | null; onClose: () => void }) {
  const { t } = useTranslation(['processes', 'common', 'lists']);
  const workspaceId = useSnapshot().workspace.id;
  const { openDesigner } = useProcessNavigation();
  const { mutate, isPending, error, reset: clearError } = useProcessMutation();
  const {
    control,
    formState: { isDirty },
    handleSubmit,
    reset,
  } = useForm({ resolver: zodResolver(detailsSchema), defaultValues: getFormValues(process) });
  const requestClose = useGuardedClose(process !== null && isDirty, onClose);
  const isNew = !process?.name;
  const createLabelKey = useWatch({ control, name: 'settings' }).isLookupTable
    ? 'lists:settings.create'
    : 'details.create';

  useEffect(() => {
    if (!process) return;
    reset(getFormValues(process));
    clearError();
  }, [process, reset, clearError]);

  const submitDetails = handleSubmit(({ name, appearance, settings }) => {
    if (!process || isPending) return;
    const body = { workspaceId, name, ...appearance, ...settings };
    mutate(() => saveProcess({ path: { processId: process.id }, body }), {
      onSuccess(savedProcess) {
        onClose();
        if (isNew) openDesigner(savedProcess);
      },
    });
  });

  return (
    <Sheet
      isOpen={process !== null}
      onClose={requestClose}
      title={t(isNew ? 'details.newTitle' : 'menu.details')}
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t(isNew ? createLabelKey : 'common:actions.save')}
            isLoading={isPending}
            onPress={submitDetails}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('details.name')}
        placeholder={t('details.namePlaceholder')}
        maxLength={MAX_PROCESS_NAME_LENGTH}
        autoFocus={isNew}
        enterKeyHint="done"
        onSubmitEditing={() => submitDetails()}
      />
      <Controller
        control={control}
        name="appearance"
        render={({ field }) => <AppearancePicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="settings"
        render={({ field }) => <TableSettings isNew={isNew} value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
