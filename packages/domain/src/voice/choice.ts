import { tokenizeSpeech } from './tokenizeSpeech.ts';

const ORDINAL_STEMS = ['primeir', 'segund', 'terceir', 'quart', 'quint'];
const CHOICE_PATTERN = /^(?:e )?(?:[oa] )?(?:opcao (\d)|(\d) [ºª]|([a-z]+)[oa])(?: opcao)?(?: ,)?$/;

/** Returns the zero-based index that "o segundo" or "opção dois" names. A bare number may be a tag. */
export function parseChoiceIndex(text: string): number | null {
  const words = tokenizeSpeech(text).map((token) => token.text);
  const [, cardinal, ordinal, ordinalStem = ''] = CHOICE_PATTERN.exec(words.join(' ')) ?? [];
  const position = Number(cardinal ?? ordinal ?? ORDINAL_STEMS.indexOf(ordinalStem) + 1);
  return position > 0 ? position - 1 : null;
}
