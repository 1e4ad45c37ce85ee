import { useEffect, useState } from 'react';

import type { Draft } from '@/lib/sync/drafts';
import { recoverCameraPhoto } from '@/stores/camera-request-store';
import { deleteDraft, loadDraft } from '@/stores/draft-store';
import { showErrorToast } from '@/stores/toast-store';

/** Loads the stored draft once. `draft` is undefined while it loads, and null if there is none. */
export function useDraft(draftId: string) {
  const [draft, setDraft] = useState<Draft | null>();

  useEffect(() => {
    // Android restarts an app that a link had opened at that link, without the tabs.
    recoverCameraPhoto()
      .catch(showErrorToast)
      .then(() => loadDraft(draftId))
      .then(setDraft, () => setDraft(null));
  }, [draftId]);

  async function discardDraft() {
    await deleteDraft(draftId);
    setDraft(null);
  }

  return { draft, discardDraft };
}
