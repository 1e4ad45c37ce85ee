import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';
import { confirmDiscardChanges } from '@/hooks/navigation/use-unsaved-changes-guard';
import { useDraft } from '@/hooks/records/use-draft';
import type { Draft } from '@/lib/sync/drafts';

export type LoadedDraft = {
  draftId: string;
  storedDraft: Draft | null;
  /** A banner that offers to discard `storedDraft`. */
  notice: ReactNode;
};

type DraftLoaderProps = { draftId: string; children: (loadedDraft: LoadedDraft) => ReactNode };

/** Renders `children` once the stored draft is read, and mounts them again when it is discarded. */
export function DraftLoader({ draftId, children }: DraftLoaderProps) {
  const { t } = useTranslation('records');
  const { draft, discardDraft } = useDraft(draftId);
  if (draft === undefined) return null;

  async function confirmDiscard() {
    if (await confirmDiscardChanges()) await discardDraft();
  }

  const notice = draft && (
    <Banner
      icon="history"
      message={t('form.draftRestored')}
      action={{ label: t('form.startOver'), onPress: confirmDiscard }}
    />
  );
  return <Fragment key={draft ? 'restored' : 'empty'}>{children({ draftId, storedDraft: draft, notice })}</Fragment>;
}
