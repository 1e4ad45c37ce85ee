import { Platform } from 'react-native';

/** The browser repeats a failed registration or update check at the next page load. */
function logServiceWorkerError(error: unknown): void {
  console.warn('Service worker request failed', error);
}

async function checkForUpdate(): Promise<void> {
  if (document.hidden || !navigator.onLine) return;
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.update().catch(logServiceWorkerError);
}

/**
 * Registers the web build's service worker, and calls `onUpdate` once a reload would show a newer deployment.
 * Returns a function that unsubscribes. It does nothing on a phone and in development.
 */
export function registerServiceWorker(onUpdate: () => void): (() => void) | undefined {
  if (Platform.OS !== 'web' || __DEV__ || !('serviceWorker' in navigator)) return undefined;
  const { serviceWorker } = navigator;

  // The first worker to take control has the version that is already running.
  let hasController = serviceWorker.controller !== null;
  function handleControllerChange(): void {
    if (hasController) onUpdate();
    hasController = true;
  }

  serviceWorker.addEventListener('controllerchange', handleControllerChange);
  document.addEventListener('visibilitychange', checkForUpdate);
  serviceWorker.register('/service-worker.js').catch(logServiceWorkerError);
  return () => {
    serviceWorker.removeEventListener('controllerchange', handleControllerChange);
    document.removeEventListener('visibilitychange', checkForUpdate);
  };
}

export function reloadPage(): void {
  window.location.reload();
}
