import { useUnsavedChangesGuard } from '@/hooks/navigation/use-unsaved-changes-guard';

/**
 * Asks for confirmation before the screen is removed, for as long as it is mounted. The hook renders its caller again
 * after every navigation, so a screen that called it would render twice before its first paint.
 */
export function UnsavedChangesGuard({ onDiscard }: { onDiscard?: () => void }) {
  useUnsavedChangesGuard(true, onDiscard);
  return null;
}
