/** Splits a comma-separated `list`. Phrases are in lowercase, with no accents. */
export function splitPhrases(list: string): string[] {
  return list.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' '));
}

/** Returns both genders and numbers of each adjective in `list`, which all end in "o". */
export function inflectAdjectives(list: string): string[] {
  return splitPhrases(list).flatMap((adjective) =>
    ['o', 'a', 'os', 'as'].map((ending) => adjective.slice(0, -1) + ending),
  );
}

/** Returns the forms that give an order or report a fact, for regular verbs that end in "ar". */
export function conjugateVerbs(list: string): string[] {
  const endings = ['ar', 'a', 'e', 'ei', 'ou', 'amos', 'aram', 'ando', 'ado', 'ada'];
  return splitPhrases(list).flatMap((verb) => endings.map((ending) => verb.slice(0, -2) + ending));
}

export function combinePhrases(prefixList: string, suffixList: string): string[] {
  return splitPhrases(prefixList).flatMap((prefix) =>
    splitPhrases(suffixList).map((suffix) => `${prefix} ${suffix}`),
  );
}

/** Pairs a meaning with its phrases: those of `list` and any generated ones. */
export function definePhrases<const Meaning>(
  meaning: Meaning,
  list: string,
  ...generated: string[][]
): [Meaning, string[]] {
  return [meaning, [...splitPhrases(list), ...generated.flat()]];
}
