import type { InternalAxiosRequestConfig } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';

import { createApiClient } from '@/lib/api/client';
import {
  clearDownloadedImages,
  deleteLocalAttachment,
  loadAttachmentUri,
  saveLocalAttachment,
  uploadAttachment,
} from '@/lib/attachments/attachments';
import { buildId, WORKSPACE_ID } from '@/tests/factories';

const REMOTE_ID = buildId(100);

const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => ({
  ...(config.method === 'get' ? { status: 200, data: new ArrayBuffer(4) } : { status: 204, data: '' }),
  statusText: '',
  headers: {},
  config,
}));

function getUploadedTexts(): string[] {
  return adapter.mock.calls.map(([config]) => String.fromCharCode(...new Uint8Array(config.data)));
}

beforeEach(async () => {
  createApiClient({ origin: 'https://formlane.test', getToken: () => 'token', onUnauthorized: jest.fn(), adapter });
  await clearDownloadedImages();
});

it('uploads the saved bytes under the attachment id', async () => {
  const attachmentId = await saveLocalAttachment(btoa('receipt'));

  await uploadAttachment(WORKSPACE_ID, attachmentId);

  expect(adapter.mock.lastCall?.[0].url).toContain(`/api/attachments/${attachmentId}`);
  expect(getUploadedTexts()).toEqual(['receipt']);
});

it('uploads a photo after an app update has moved the document directory', async () => {
  const attachmentId = await saveLocalAttachment(btoa('receipt'));
  const movedDirectory = new Directory('file:///mock/updated-document/');
  const file = new File(await loadAttachmentUri(attachmentId, 'full'));
  const movedFile = new File(file.uri.replace(Paths.document.uri, movedDirectory.uri));
  movedFile.parentDirectory.create({ intermediates: true });
  file.moveSync(movedFile);
  const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  await uploadAttachment(WORKSPACE_ID, attachmentId).finally(() => documentGetter.mockRestore());

  expect(getUploadedTexts()).toEqual(['receipt']);
});

it('uploads nothing for an attachment without a local file', async () => {
  const attachmentId = await saveLocalAttachment(btoa('receipt'));
  await deleteLocalAttachment(attachmentId);

  await uploadAttachment(WORKSPACE_ID, attachmentId);

  expect(adapter).not.toHaveBeenCalled();
});

it('downloads an image only once', async () => {
  await loadAttachmentUri(REMOTE_ID, 'thumbnail');
  await loadAttachmentUri(REMOTE_ID, 'thumbnail');

  expect(adapter).toHaveBeenCalledTimes(1);
});

it('downloads an image again after the downloads are cleared', async () => {
  await loadAttachmentUri(REMOTE_ID, 'thumbnail');
  await clearDownloadedImages();

  await loadAttachmentUri(REMOTE_ID, 'thumbnail');

  expect(adapter).toHaveBeenCalledTimes(2);
});

it('retains an unsent image when the downloads are cleared', async () => {
  const attachmentId = await saveLocalAttachment(btoa('receipt'));

  await clearDownloadedImages();

  expect(await loadAttachmentUri(attachmentId, 'full')).toContain(Paths.document.uri);
});
