import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../files';
import { consumeTemporaryFile } from './consumeTemporaryFile';

/** A name may hold user text, such as the tag `897/24`, and Android parses it as part of a URI. */
function replaceReservedCharacters(fileName: string): string {
  return fileName.replace(/[^\p{L}\d ._()-]/gu, '-');
}

export const nativeFiles: Files = {
  async pickFile() {
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }
    const { name, uri } = asset;
    return { name, sizeBytes: new File(uri).size, readBytes: () => consumeTemporaryFile(uri) };
  },

  async shareFile({ name, mimeType, bytes }) {
    // The receiving app may still read a file after `shareAsync` resolves, so each export is
    // deleted by the next one.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) {
      directory.delete();
    }
    directory.create();
    const file = new File(directory, replaceReservedCharacters(name));
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
