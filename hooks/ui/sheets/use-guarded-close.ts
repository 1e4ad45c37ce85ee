import { confirmDiscardChanges, useUnsavedChangesGuard } from '@/hooks/navigation/use-unsaved-changes-guard';

/**
 * Returns a sheet's `onClose`, which asks first while `hasUnsavedChanges` is true. Leaving the sheet's screen, as with
 * the browser's Back or Reload, asks too.
 */
export function useGuardedClose(hasUnsavedChanges: boolean, closeSheet: () => void): () => Promise<void> {
  useUnsavedChangesGuard(hasUnsavedChanges, closeSheet);

  return async () => {
    if (!hasUnsavedChanges || (await confirmDiscardChanges())) closeSheet();
  };
}
