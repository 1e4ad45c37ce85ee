import { difference } from 'es-toolkit';
import { z } from 'zod';

import { localImages } from '@/lib/attachments/device-images';
import { storage } from '@/lib/platform/storage/device-storage';
import { defineStorageFormat } from '@/lib/platform/storage/storage-format';
import { DRAFT_PREFIX, QUEUE_PREFIX, VISITOR_DRAFT_PREFIX } from '@/lib/sync/storage-keys';

/** A form without a draft, in this or another browser tab, may still be about to queue the image. */
const GRACE_PERIOD_MS = 24 * 60 * 60 * 1000;
const DETECTION_TIMES_KEY = 'orphaned-images';
const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const detectionTimesFormat = defineStorageFormat(1, z.record(z.string(), z.number()));

/** Returns every id in `storedText`. It needs no form, so it also finds the images of hidden and removed fields. */
export function extractIds(storedText: string): string[] {
  return storedText.match(ID_PATTERN) ?? [];
}

async function listOrphanedIds(): Promise<string[]> {
  let orphanedIds = await localImages.listNames();
  // The queue is read last, because a submission moves its ids from a draft to the queue.
  for (const prefix of [VISITOR_DRAFT_PREFIX, DRAFT_PREFIX, QUEUE_PREFIX]) {
    if (orphanedIds.length === 0) break;
    const referencedIds = (await storage.readByPrefix(prefix)).flatMap(([, text]) => extractIds(text));
    orphanedIds = difference(orphanedIds, referencedIds);
  }
  return orphanedIds;
}

/** Deletes the local images that no account's draft or queued change has named for `gracePeriodMs`. */
export async function deleteOrphanedImages(gracePeriodMs = GRACE_PERIOD_MS): Promise<void> {
  const [text] = await storage.readValues([DETECTION_TIMES_KEY]);
  const previousTimesById = detectionTimesFormat.parse(text) ?? {};
  const detectionTimesById: Record<string, number> = {};
  const now = Date.now();

  for (const id of await listOrphanedIds()) {
    const detectionTime = previousTimesById[id] ?? now;
    if (now - detectionTime >= gracePeriodMs) await localImages.deleteImage(id);
    else detectionTimesById[id] = detectionTime;
  }
  await storage.writeEntries([[DETECTION_TIMES_KEY, detectionTimesFormat.serialize(detectionTimesById)]]);
}
