import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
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

/** Every guard of a screen receives the same action or event, and one answer applies to all of them. */
const confirmationsByTrigger = new WeakMap<object, Promise<boolean>>();

function isCancelableBrowserBack({ userInitiated, cancelable, navigationType, destination }: NavigateEvent): boolean {
  const currentIndex = window.navigation.currentEntry?.index ?? 0;
  return userInitiated && cancelable && navigationType === 'traverse' && destination.index < currentIndex;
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

  async function confirmNavigation(trigger: object, resumeNavigation: () => void): Promise<void> {
    if (isNavigationAllowedRef.current) return resumeNavigation();
    const isFirstGuard = !confirmationsByTrigger.has(trigger);
    if (isFirstGuard) confirmationsByTrigger.set(trigger, confirmDiscardChanges());
    if (!(await confirmationsByTrigger.get(trigger))) return;
    onDiscard?.();
    if (isFirstGuard) resumeNavigation();
  }

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) =>
    confirmNavigation(action, () => navigation.dispatch(action)),
  );

  // The router handles the browser's Back by resetting its root, which `usePreventRemove` does not report.
  const handleNavigateEvent = useEffectEvent((event: NavigateEvent) => {
    if (!navigation.isFocused() || !isCancelableBrowserBack(event)) return;
    event.preventDefault();
    const { key } = event.destination;
    void confirmNavigation(event, () => window.navigation.traverseTo(key));
  });

  useEffect(() => {
    if (hasUnsavedChanges) isNavigationAllowedRef.current = false;
  }, [hasUnsavedChanges]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return;
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // Older browsers have no Navigation API.
    window.navigation?.addEventListener('navigate', (event) => handleNavigateEvent(event), { signal });
    return () => controller.abort();
  }, [hasUnsavedChanges]);

  const allowNavigation = useCallback(() => {
    isNavigationAllowedRef.current = true;
  }, []);

  return { allowNavigation };
}
