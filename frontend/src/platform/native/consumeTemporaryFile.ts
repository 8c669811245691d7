import { File } from 'expo-file-system';

/** Reads and deletes a file that a library left in the cache, which is not encrypted. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
