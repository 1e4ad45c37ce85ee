import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { closeRemovedWorkspace } from '@/hooks/workspaces/use-workspace-list';
import { getErrorCodeMessage } from '@/lib/api/errors';
import { deleteWorkspace } from '@/lib/api/generated';
import { showToast } from '@/stores/toast-store';

function DeleteWorkspaceForm() {
  const { t } = useTranslation('workspaces');
  const { workspace } = useSnapshot();
  const isWorkspaceName = (name: string) => name.trim() === workspace.name;
  const form = useRequestForm({
    schema: z.object({ name: z.string().refine(isWorkspaceName, getErrorCodeMessage('workspace_name_mismatch')) }),
    defaultValues: { name: '' },
    async sendRequest(query) {
      await deleteWorkspace({ path: { workspaceId: workspace.id }, query });
      await closeRemovedWorkspace(workspace.id);
      showToast({ message: t('delete.done', { name: workspace.name }) });
    },
  });
  const typedName = useWatch({ control: form.control, name: 'name' });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('delete.label', { name: workspace.name })}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormSubmit form={form} variant="danger" label={t('delete.submit')} isDisabled={!isWorkspaceName(typedName)} />
    </>
  );
}

export function DeleteWorkspaceSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('workspaces');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('delete.title')} subtitle={t('delete.message')}>
      <DeleteWorkspaceForm />
    </Sheet>
  );
}
