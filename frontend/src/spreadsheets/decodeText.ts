/** Decodes a text file saved as UTF-8, UTF-16LE or Windows-1252. Returns null for a binary file. */
export async function decodeText(bytes: Uint8Array): Promise<string | null> {
  const { chardet } = await import('jschardet');
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'windows-1252', 'utf-16le'],
    maxBytes: Math.max(bytes.length, 1),
  });
  // jschardet's `utf-16-le` is `utf-16le` to `TextDecoder`.
  return encoding === null ? null : new TextDecoder(encoding.replace('-le', 'le')).decode(bytes);
}
