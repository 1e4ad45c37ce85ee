import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { getDeferredPath } from '@/lib/accounts/link-paths';

/** Remembers a link that is opened while signed out, and follows it after sign-in. */
export function useDeferredLink(isSignedIn: boolean): void {
  // Read during the first render, before the router rewrites the browser's address.
  const deferredPathRef = useRef(isSignedIn ? null : getDeferredPath(Linking.getLinkingURL()));

  useEffect(() => {
    if (isSignedIn) {
      if (deferredPathRef.current) router.replace(deferredPathRef.current);
      deferredPathRef.current = null;
      return;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => {
      deferredPathRef.current = getDeferredPath(url) ?? deferredPathRef.current;
    });
    return () => subscription.remove();
  }, [isSignedIn]);
}
