import { useState } from 'react';

import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useDebouncedValue } from '@/hooks/ui/time/use-debounced-value';

export const MAX_SEARCH_TEXT_LENGTH = 500;
const REQUEST_DELAY_MS = 200;

/** The state of a search box. Online, `searchText` waits for a pause in typing, because it causes a request. */
export function useSearchText() {
  const [typedText, setTypedText] = useState('');
  const debouncedText = useDebouncedValue(typedText, REQUEST_DELAY_MS);
  const searchText = (useIsOnline() ? debouncedText : typedText).trim();
  return { typedText, setTypedText, searchText };
}
