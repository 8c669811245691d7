import { File, Paths } from 'expo-file-system';

import { nativePhotoStorage } from '../nativePhotoStorage';

const IMAGE = Uint8Array.of(1, 2, 3);
const PATH = 'user/farm/photo.jpg';
const storedFile = new File(Paths.document, 'photos', PATH);

beforeEach(() => nativePhotoStorage.writeFile(PATH, IMAGE));

it('writes the file in the document directory', async () => {
  expect(await storedFile.bytes()).toEqual(IMAGE);
});

it('describes a multipart file as React Native expects it', async () => {
  expect(await nativePhotoStorage.findFilePart(PATH)).toEqual({
    uri: storedFile.uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('deletes a directory with its files', async () => {
  await nativePhotoStorage.deleteDirectory('user');

  expect(await nativePhotoStorage.findUri(PATH)).toBeNull();
});

it('accepts the deletion of a missing file', async () => {
  await expect(nativePhotoStorage.deleteFile('missing.jpg')).resolves.toBeUndefined();
});
