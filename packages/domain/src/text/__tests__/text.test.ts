import { describe, expect, it } from 'vitest';

import { compareNaturally, normalizeText, notesSchema } from '../index.ts';

describe('compareNaturally', () => {
  it('orders digit runs by value', () => {
    expect(['10', 'A10', '2', '007', 'a2'].sort(compareNaturally)).toEqual([
      '2',
      '007',
      '10',
      'a2',
      'A10',
    ]);
  });
});

describe('normalizeText', () => {
  it('removes case, accents and repeated spaces', () => {
    expect(normalizeText('  Guzerá   FÊMEA ')).toBe('guzera femea');
  });
});

describe('notesSchema', () => {
  it.each(['a\0b', 'a\uD83Db'])('rejects %j, which PostgreSQL cannot store', (text) => {
    expect(notesSchema.safeParse(text).success).toBe(false);
  });

  it('accepts a surrogate pair', () => {
    expect(notesSchema.parse('boi 🐂')).toBe('boi 🐂');
  });
});
