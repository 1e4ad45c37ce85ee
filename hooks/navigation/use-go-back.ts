import { useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that navigates back, or to `fallbackHref` when a deep link or a reload left no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace(fallbackHref)), [router, fallbackHref]);
}
