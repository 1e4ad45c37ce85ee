// A browser has no keychain. localStorage is private to the app's origin and survives a reload while offline.

export async function readSecret(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeSecret(key: string, value: string): Promise<void> {
  localStorage.setItem(key, value);
}

export async function deleteSecret(key: string): Promise<void> {
  localStorage.removeItem(key);
}

/** Calls `listener` when another tab deletes the secret, and returns a function that unsubscribes. */
export function subscribeToSecretDeletion(key: string, listener: () => void): () => void {
  function handleStorageEvent(event: StorageEvent) {
    if (event.key === key && event.newValue === null) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
