import { useEffect, useState } from 'react';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { DraftStorage } from '@/lib/designer/draft-storage';
import { i18n } from '@/lib/i18n/i18n';
import { showToast } from '@/stores/toast-store';

export type StoredDraft<Draft> = {
  /** The unsaved changes of an earlier visit. */
  initialDraft: Draft | null;
  /** Null deletes the stored draft. */
  storeDraft: (draft: Draft | null) => void;
};

function reportStorageError(): void {
  showToast({ tone: 'danger', message: i18n.t('records:notStored') });
}

/** Keeps the unsaved changes of a designer tab or sheet on the device. Returns undefined while they load. */
export function useStoredDraft<Draft>(storage: DraftStorage<Draft>, draftId: string): StoredDraft<Draft> | undefined {
  const { currentMember, workspace } = useSnapshot();
  const [storedDraft, setStoredDraft] = useState<StoredDraft<Draft>>();

  useEffect(() => {
    // A save can finish after another account has signed in, so `storeDraft` is bound to this owner.
    const owner = { userId: currentMember.userId, workspaceId: workspace.id };

    function finishLoading(initialDraft: Draft | null) {
      if (initialDraft) showToast({ tone: 'info', message: i18n.t('records:form.draftRestored') });
      setStoredDraft({
        initialDraft,
        storeDraft: (draft) => void storage.storeDraft(owner, draftId, draft).catch(reportStorageError),
      });
    }

    storage.loadDraft(owner, draftId).then(finishLoading, () => finishLoading(null));
  }, [storage, draftId, currentMember.userId, workspace.id]);

  return storedDraft;
}
