import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '../photoStorage';

/** In the document directory, because the system may purge the cache. */
const DIRECTORY_NAME = 'photos';

function getFile(path: string): File {
  return new File(Paths.document, DIRECTORY_NAME, path);
}

function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) {
    entry.delete();
  }
  return Promise.resolve();
}

export const nativePhotoStorage: PhotoStorage = {
  /** Moves a temporary file, so that a full disk never leaves part of an image at `path`. */
  async writeFile(path, bytes) {
    const temporaryFile = getFile(`${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    await temporaryFile.move(getFile(path), { overwrite: true });
  },

  findUri(path) {
    const { exists, uri } = getFile(path);
    return Promise.resolve(exists ? uri : null);
  },

  findFilePart(path) {
    const { exists, uri, name } = getFile(path);
    return Promise.resolve(exists ? { uri, name, type: 'image/jpeg' } : null);
  },

  deleteFile: (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: (path) => deleteIfPresent(new Directory(Paths.document, DIRECTORY_NAME, path)),
};
