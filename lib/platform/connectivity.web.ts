/**
 * Calls `listener` with whether the browser has a network, and returns a function that unsubscribes. NetInfo ignores
 * these events where `navigator.connection` exists, and can then miss a reconnection.
 */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  const notifyListener = () => listener(navigator.onLine);
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  notifyListener();
  return () => {
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
}
