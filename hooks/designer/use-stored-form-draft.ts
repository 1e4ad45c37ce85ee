import { useEffect, useState } from 'react';

import type { FormEditor } from '@/hooks/designer/use-form-editor';
import type { FormDraft } from '@/lib/designer/form-draft';
import { i18n } from '@/lib/i18n/i18n';
import { logCacheError } from '@/lib/sync/cache-scope';
import { deleteFormDraft, loadFormDraft, saveFormDraft } from '@/stores/form-draft-store';
import { showToast } from '@/stores/toast-store';

/** Returns the unsaved changes of an earlier launch: undefined while they load, and null if there are none. */
export function useStoredFormDraft(processId: string): FormDraft | null | undefined {
  const [storedDraft, setStoredDraft] = useState<FormDraft | null>();

  useEffect(() => {
    loadFormDraft(processId).then(setStoredDraft, () => setStoredDraft(null));
  }, [processId]);

  return storedDraft;
}

/** Keeps the editor's unsaved changes on the device. Returns a function that deletes them. */
export function useFormDraftStorage(processId: string, { draft, hasChanges }: FormEditor): () => void {
  const [isRestored] = useState(hasChanges);

  useEffect(() => {
    if (isRestored) showToast({ tone: 'info', message: i18n.t('records:form.draftRestored') });
  }, [isRestored]);

  useEffect(() => {
    (hasChanges ? saveFormDraft(processId, draft) : deleteFormDraft(processId)).catch(logCacheError);
  }, [processId, draft, hasChanges]);

  return () => void deleteFormDraft(processId).catch(logCacheError);
}
