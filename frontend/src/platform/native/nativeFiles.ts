import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../files';

/** A name may hold user text, such as the tag `897/24`. */
function replaceReservedCharacters(fileName: string): string {
  return fileName.replace(/[/\\:*?"<>|#%]/g, '-');
}

export const nativeFiles: Files = {
  async pickFile(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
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
