import { useEffect, useState } from 'react';

import type { Draft } from '@/lib/sync/drafts';
import { loadRecoveredDraft } from '@/stores/camera-request-store';
import { deleteDraft } from '@/stores/draft-store';

/** Loads the stored draft once. `draft` is undefined while it loads, and null if there is none. */
export function useDraft(draftId: string) {
  const [draft, setDraft] = useState<Draft | null>();

  useEffect(() => {
    loadRecoveredDraft(draftId).then(setDraft, () => setDraft(null));
  }, [draftId]);

  async function discardDraft() {
    await deleteDraft(draftId);
    setDraft(null);
  }

  return { draft, discardDraft };
}
