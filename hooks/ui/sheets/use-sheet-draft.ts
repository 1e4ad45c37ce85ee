import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { useGuardedClose } from '@/hooks/ui/sheets/use-guarded-close';
import { getErrorMessage } from '@/lib/api/errors';
import { triggerHaptic } from '@/lib/platform/haptics';

type SheetDraftOptions<Draft> = {
  saveDraft: (draft: Draft) => Promise<unknown>;
  isValid?: (draft: Draft) => boolean;
};

export type SheetDraft<Draft extends object> = ReturnType<typeof useSheetDraft<Draft>>;

/** The state of a sheet that edits a copy of one object. `draft` is null while the sheet is closed. */
export function useSheetDraft<Draft extends object>({ saveDraft, isValid = () => true }: SheetDraftOptions<Draft>) {
  const [initialDraft, setInitialDraft] = useState<Draft | null>(null);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const closeDraft = () => setDraft(null);
  const requestClose = useGuardedClose(draft !== null && !isEqual(draft, initialDraft), closeDraft);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: saveDraft,
    onSuccess: () => triggerHaptic('success'),
    onError: () => triggerHaptic('error'),
  });

  return {
    draft,
    isSubmitted,
    isPending,
    errorMessage: error && getErrorMessage(error),
    closeDraft,
    requestClose,
    openDraft(newDraft: Draft) {
      reset();
      setIsSubmitted(false);
      setInitialDraft(newDraft);
      setDraft(newDraft);
    },
    changeDraft(changes: Partial<Draft>) {
      setDraft((currentDraft) => currentDraft && { ...currentDraft, ...changes });
    },
    submitForm() {
      setIsSubmitted(true);
      if (draft && isValid(draft) && !isPending) mutate(draft, { onSuccess: closeDraft });
    },
  };
}
