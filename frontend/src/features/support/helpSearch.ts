import { canView, type Permissions } from '@aboio/domain/access';
import { normalizeText } from '@aboio/domain/text';
import { sortBy, sumBy } from 'es-toolkit';

import { HELP_SECTIONS } from '@/i18n/pt-BR/help';
import type { HelpArticle } from '@/i18n/pt-BR/help/helpArticle';

/** A word matches by its start, so that "importação" finds "importar". */
const STEM_LENGTH = 5;
const MIN_WORD_LENGTH = 3;
const STOP_WORDS = [
  'como',
  'com',
  'para',
  'uma',
  'que',
  'nao',
  'meu',
  'minha',
  'onde',
  'fazer',
  'faco',
];
const TITLE_SCORE = 3;

export interface HelpEntry {
  sectionTitle: string;
  article: HelpArticle;
}

/** Without `permissions`, lists every article. */
export function listHelpEntries(permissions?: Permissions): HelpEntry[] {
  return HELP_SECTIONS.filter(
    ({ module }) => !module || !permissions || canView(permissions, module),
  ).flatMap((section) =>
    Object.values(section.articles).map((article) => ({ sectionTitle: section.title, article })),
  );
}

function listWords(text: string): string[] {
  return normalizeText(text).split(/[^a-z0-9]+/);
}

function scoreArticle({ title, keywords, steps, tip }: HelpArticle, stems: string[]): number {
  const titleWords = listWords(`${title} ${keywords}`);
  const bodyWords = listWords([...steps, tip].join(' '));
  return sumBy(stems, (stem) => {
    const isMatch = (word: string): boolean => word.startsWith(stem);
    return titleWords.some(isMatch) ? TITLE_SCORE : Number(bodyWords.some(isMatch));
  });
}

/** Returns the best match first, or null while `searchText` has no word to search by. */
export function searchHelp(entries: HelpEntry[], searchText: string): HelpEntry[] | null {
  const stems = listWords(searchText)
    .filter((word) => word.length >= MIN_WORD_LENGTH && !STOP_WORDS.includes(word))
    .map((word) => word.slice(0, STEM_LENGTH));
  if (stems.length === 0) {
    return null;
  }
  const matches = entries
    .map((entry) => ({ ...entry, score: scoreArticle(entry.article, stems) }))
    .filter(({ score }) => score > 0);
  return sortBy(matches, [({ score }) => -score]);
}
