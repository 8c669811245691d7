import { ensureString } from 'ensure-string';

const HEADER_LENGTH = 32;

/** Decodes a text file saved as UTF-8, UTF-16 or Windows-1252. Returns null for a binary file. */
export function decodeText(bytes: Uint8Array): string | null {
  const text = ensureString(bytes);
  const isBinary = text.startsWith('%PDF-') || text.slice(0, HEADER_LENGTH).includes('\0');
  return isBinary ? null : text;
}
