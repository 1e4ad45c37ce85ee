import { startTransition, useEffect, useState } from 'react';

import { usePendingChangeStore } from '@/stores/pending-change-store';

/**
 * Returns the queue's state, and renders its changes in a transition. A store's hook renders synchronously, so the
 * screens mounted under a form would delay its submission.
 */
export function useDeferredQueue() {
  const [queue, setQueue] = useState(usePendingChangeStore.getState);

  useEffect(() => {
    const updateQueue = () => startTransition(() => setQueue(usePendingChangeStore.getState()));
    updateQueue();
    return usePendingChangeStore.subscribe(updateQueue);
  }, []);

  return queue;
}
