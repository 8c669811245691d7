/** Drops what speech does not carry: case, spaces, punctuation and leading zeros. */
export function createSpokenTagKey(tag: string): string {
  return tag
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
}
