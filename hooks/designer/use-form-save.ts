import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createFormDesignQuery } from '@/hooks/designer/form-design-query';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { saveForm, type Process } from '@/lib/api/generated';
import { applySavedVersion } from '@/lib/designer/draft-versions';
import { buildFormInput, type FormDraft } from '@/lib/designer/form-draft';
import { triggerHaptic } from '@/lib/platform/haptics';
import { dismissToast, showToast } from '@/stores/toast-store';
import { refreshSnapshot } from '@/stores/workspace-store';

export function useFormSave(process: Process, editor: FormEditor) {
  const { t } = useTranslation('designer');
  const queryClient = useQueryClient();
  const designQuery = createFormDesignQuery(process);

  const mutation = useMutation({
    async mutationFn(draft: FormDraft) {
      // A renamed or copied field inherits its hidden roles from the design, which therefore has to be current.
      const body = buildFormInput(draft, await queryClient.fetchQuery(designQuery));
      try {
        return (await saveForm({ path: { processId: process.id }, body })).data;
      } finally {
        await Promise.all([queryClient.invalidateQueries(designQuery), refreshSnapshot()]);
      }
    },
    onSuccess(savedVersion, sentDraft) {
      editor.setDraft((draft) => applySavedVersion(draft, sentDraft, savedVersion));
      triggerHaptic('success');
      const messageKey = process.status === 'published' ? 'save.savedPublished' : 'save.saved';
      showToast({ message: t(messageKey, { version: savedVersion.version }) });
    },
    onError: () => triggerHaptic('error'),
  });

  /** Returns true if the draft is valid. Otherwise it selects the first invalid field. */
  function checkDraft(): boolean {
    const [invalidFieldId] = editor.errorsByFieldId.keys();
    if (invalidFieldId === undefined) return true;
    triggerHaptic('error');
    editor.selectField(invalidFieldId);
    showToast({ tone: 'danger', message: t('issues.count', { count: editor.errorsByFieldId.size }) });
    return false;
  }

  async function saveDraft(): Promise<boolean> {
    if (mutation.isPending || !checkDraft()) return false;
    // A pending Undo refers to the draft as it was before this save.
    dismissToast();
    return mutation.mutateAsync(editor.draft).then(
      () => true,
      () => false,
    );
  }

  return {
    checkDraft,
    saveDraft,
    isSaving: mutation.isPending,
    saveError: mutation.error,
    clearSaveError: mutation.reset,
  };
}
