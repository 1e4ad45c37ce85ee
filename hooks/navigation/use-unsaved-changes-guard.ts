import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n/i18n';
import { confirmAction } from '@/stores/confirmation-store';

/** Resolves to true if the user agrees to discard unsaved changes. */
export function confirmDiscardChanges(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('unsavedChanges.title'),
    message: i18n.t('unsavedChanges.message'),
    confirmLabel: i18n.t('actions.discard'),
    cancelLabel: i18n.t('unsavedChanges.keepEditing'),
    isDestructive: true,
  });
}

const confirmationsByAction = new WeakMap<NavigationAction, Promise<boolean>>();

/** Every guard of a screen receives the same `action`, and one answer applies to all of them. */
function confirmRemoval(action: NavigationAction): Promise<boolean> {
  const confirmation = confirmationsByAction.get(action) ?? confirmDiscardChanges();
  confirmationsByAction.set(action, confirmation);
  return confirmation;
}

/**
 * Asks for confirmation before the screen is removed, or the browser tab unloads, while `hasUnsavedChanges` is true.
 * Call `allowNavigation` before navigating in the same tick as a save, when `hasUnsavedChanges` is still stale.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): { allowNavigation: () => void } {
  const navigation = useNavigation();
  const isNavigationAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (isNavigationAllowedRef.current) return navigation.dispatch(action);
    const isFirstGuard = !confirmationsByAction.has(action);
    if (!(await confirmRemoval(action))) return;
    onDiscard?.();
    if (isFirstGuard) navigation.dispatch(action);
  });

  useEffect(() => {
    if (hasUnsavedChanges) isNavigationAllowedRef.current = false;
  }, [hasUnsavedChanges]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return;
    const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasUnsavedChanges]);

  const allowNavigation = useCallback(() => {
    isNavigationAllowedRef.current = true;
  }, []);

  return { allowNavigation };
}
