import { useEffect, useState } from 'react';

import { i18n } from '@/lib/i18n/i18n';
import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import { loadCommentDraft, saveCommentDraft } from '@/stores/draft-store';
import { showToast } from '@/stores/toast-store';

type CommentDraft = { id: string; text: string; isEdited: boolean };

/** An unsent comment, which is stored on every keystroke. Setting an empty text deletes it. */
export function useCommentDraft(draftId: string) {
  const [latestDraft, setLatestDraft] = useState<CommentDraft>();
  const draft = latestDraft?.id === draftId ? latestDraft : { text: '', isEdited: false };

  useEffect(() => {
    let isCurrent = true;
    loadCommentDraft(draftId).then((text) => {
      if (!isCurrent || !text) return;
      setLatestDraft((current) => (current?.id === draftId ? current : { id: draftId, text, isEdited: false }));
    }, logCacheError);
    return () => {
      isCurrent = false;
    };
  }, [draftId]);

  function setText(text: string): void {
    setLatestDraft({ id: draftId, text, isEdited: true });
    saveCommentDraft(draftId, text).catch(() => showToast({ tone: 'danger', message: i18n.t('records:notStored') }));
  }

  // The member may not have seen a restored comment, so leaving the screen keeps it without a confirmation.
  const needsGuard = draft.isEdited && draft.text.trim() !== '';

  return { text: draft.text, setText, needsGuard };
}
