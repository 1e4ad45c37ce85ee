import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { storage } from '@/lib/platform/storage/device-storage';
import { defineStorageFormat } from '@/lib/platform/storage/storage-format';
import { normalizeText } from '@/lib/search/normalize-text';
import { getRecentSearchesKey } from '@/lib/sync/storage-keys';

const MAX_RECENT_SEARCH_COUNT = 8;
const storageFormat = defineStorageFormat(1, z.array(z.string()));

/** Puts `query` first, replacing an entry that differs from it only in case or accents. */
export function prependSearch(searches: string[], query: string): string[] {
  return uniqBy([query, ...searches], normalizeText).slice(0, MAX_RECENT_SEARCH_COUNT);
}

export async function readRecentSearches(userId: string): Promise<string[]> {
  const [text] = await storage.readValues([getRecentSearchesKey(userId)]);
  return storageFormat.parse(text) ?? [];
}

export function writeRecentSearches(userId: string, searches: string[]): Promise<void> {
  return storage.writeEntries([[getRecentSearchesKey(userId), storageFormat.serialize(searches)]]);
}
