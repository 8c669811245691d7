import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/platform/files';

/** Picks with the browser's file chooser, and shares a file by downloading it. */
export const fakeFiles: Files = {
  async pickFile() {
    const result = await getDocumentAsync({ base64: false });
    const file = result.assets?.[0]?.file;
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  },
};
