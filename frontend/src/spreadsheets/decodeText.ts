/** Decodes a text file saved as UTF-8, UTF-16 or Windows-1252. Returns null for a binary file. */
export async function decodeText(bytes: Uint8Array): Promise<string | null> {
  const { chardet } = await import('jschardet');
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'windows-1252', 'utf-16le', 'utf-16be'],
    maxBytes: Math.max(bytes.length, 1),
  });
  return encoding === null ? null : new TextDecoder(encoding).decode(bytes);
}
