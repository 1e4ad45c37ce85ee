import { File, Paths } from 'expo-file-system';

import { convertPhoto } from '@/lib/platform/photos';

async function convertFile(file: File) {
  file.create({ intermediates: true });
  await convertPhoto({ uri: file.uri, width: 800, height: 600 });
}

it("deletes the picker's copy of a converted photo", async () => {
  const file = new File(Paths.cache, 'ImagePicker', 'receipt.jpg');

  await convertFile(file);

  expect(file.exists).toBe(false);
});

it('keeps a photo outside the cache directory', async () => {
  const file = new File(Paths.document, 'receipt.jpg');

  await convertFile(file);

  expect(file.exists).toBe(true);
});
