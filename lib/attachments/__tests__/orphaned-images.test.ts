import AsyncStorage from '@react-native-async-storage/async-storage';

import { eraseUnsentWork } from '@/lib/accounts/erase-unsent-work';
import { saveLocalAttachment } from '@/lib/attachments/attachments';
import { localImages } from '@/lib/attachments/device-images';
import { deleteOrphanedImages } from '@/lib/attachments/orphaned-images';
import { storage } from '@/lib/platform/storage/device-storage';
import { getAccountDraftPrefix, getQueuePrefix, VISITOR_DRAFT_PREFIX } from '@/lib/sync/storage-keys';
import { OTHER_USER_ID, USER_ID } from '@/tests/factories';

const DAY_MS = 24 * 60 * 60 * 1000;

async function saveReferencedImage(prefix: string) {
  const attachmentId = await saveLocalAttachment(btoa('receipt'));
  await storage.writeEntries([[`${prefix}1`, JSON.stringify({ receipt: [attachmentId] })]]);
  return attachmentId;
}

beforeEach(() => Promise.all([AsyncStorage.clear(), localImages.deleteAllImages()]));
afterEach(() => jest.useRealTimers());

it('keeps an unreferenced image at first', async () => {
  const attachmentId = await saveLocalAttachment(btoa('receipt'));

  await deleteOrphanedImages();

  expect(await localImages.listNames()).toEqual([attachmentId]);
});

it('deletes an image that is still unreferenced a day later', async () => {
  await saveLocalAttachment(btoa('receipt'));
  await deleteOrphanedImages();
  jest.useFakeTimers({ now: Date.now() + DAY_MS });

  await deleteOrphanedImages();

  expect(await localImages.listNames()).toEqual([]);
});

it.each([getQueuePrefix(USER_ID), getAccountDraftPrefix(USER_ID), VISITOR_DRAFT_PREFIX])(
  'keeps an image that is named under %s',
  async (prefix) => {
    const attachmentId = await saveReferencedImage(prefix);

    await deleteOrphanedImages(0);

    expect(await localImages.listNames()).toEqual([attachmentId]);
  },
);

it('deletes the images of a deleted account and of no other', async () => {
  await saveReferencedImage(getAccountDraftPrefix(USER_ID));
  await saveReferencedImage(getQueuePrefix(USER_ID));
  const otherAttachmentId = await saveReferencedImage(getAccountDraftPrefix(OTHER_USER_ID));

  await eraseUnsentWork(USER_ID);

  expect(await localImages.listNames()).toEqual([otherAttachmentId]);
});
