import { normalizeText } from '../text/index.ts';

export type ReplyKind = 'confirm' | 'cancel' | 'other';

const SAVE_VERBS =
  'confirm(?:ar?|o|e|ado)|salv(?:ar?|e)|grav(?:ar?|e)|lanc(?:ar?|e)|anotar?|registrar?';
const AGREEMENTS =
  'sim|isso|certo|certinho|correto|exato|exatamente|positivo|ok|okay|beleza|perfeito|fechado|fechou|claro|com certeza|pode(?: ser)?|(?:es)?ta bom|uhum|aham|mandar?(?: ver)?';
const REFUSALS = 'nao|negativo|errado|errei|nada disso';
const CANCEL_VERBS =
  'cancel(?:ar?|e|o|ado)|descart(?:ar?|e)|esquec[ea]|apagar?|deixa (?:pra la|para la|quieto)';
const FILLERS = 'e|ta|esta|tudo|mesmo|ai|entao|ja|por favor|obrigad[oa]|senhora?';

function createPhrasePattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, 'g');
}

const CONFIRMATION_PATTERN = createPhrasePattern(SAVE_VERBS, AGREEMENTS);
const CANCELLATION_PATTERN = createPhrasePattern(REFUSALS, CANCEL_VERBS);
const FILLER_PATTERN = createPhrasePattern(FILLERS);
const UNDO_PATTERN =
  /^(?:sim,? )?(?:pode )?desfa(?:zer|z|ca)(?: (?:ai|isso|ess[ae]|[oa] ultim[oa]))?[.!]?$/;
const NO_TAG_PATTERN =
  /^(?:ainda )?(?:(?:(?:es)?ta )?sem brinco|nao tem(?: brinco)?)(?: ainda)?[.!]?$/;
const NO_TAG_PHRASE_PATTERN = /,? (?:ainda )?sem brinco\b/i;
const OPENING_REFUSAL_PATTERN = new RegExp(`^(?:${REFUSALS})\\b(?! tem\\b)`);
const NEGATED_CANCELLATION_PATTERN = new RegExp(
  `\\bnao (?:${CANCEL_VERBS}|(?:es)?ta errado)|(?:${CANCEL_VERBS}) nao\\b`,
);

/**
 * Classifies the answer to "confirmar?". It confirms only when every word agrees. `other` may hold
 * a correction, such as "não, 421", and goes to the interpreter with the pending action.
 */
export function classifyReply(text: string): ReplyKind {
  const reply = normalizeText(text);
  const remainder = reply
    .replace(CANCELLATION_PATTERN, '')
    .replace(CONFIRMATION_PATTERN, '')
    .replace(FILLER_PATTERN, '');
  if (/[\p{L}\d?]/u.test(remainder) || NEGATED_CANCELLATION_PATTERN.test(reply)) {
    return 'other';
  }
  if (reply.match(CANCELLATION_PATTERN)) {
    return 'cancel';
  }
  return reply.match(CONFIRMATION_PATTERN) ? 'confirm' : 'other';
}

/** True for "não, é no pasto 4", and false for the observation "não tem água". */
export function startsWithRefusal(text: string): boolean {
  return OPENING_REFUSAL_PATTERN.test(normalizeText(text));
}

/** True for "desfazer", "sim, pode desfazer" and "desfaz o último", with no other word. */
export function isUndoRequest(text: string): boolean {
  return UNDO_PATTERN.test(normalizeText(text));
}

/** True for "sem brinco" and "ainda não tem", with no other word. */
export function isNoTagReply(text: string): boolean {
  return NO_TAG_PATTERN.test(normalizeText(text));
}

/** Gives "nasceu um macho" for "nasceu um macho sem brinco", and null when it removes nothing or all. */
export function removeNoTagPhrase(text: string): string | null {
  const remainder = text.replace(NO_TAG_PHRASE_PATTERN, '');
  return remainder === text || remainder.trim() === '' ? null : remainder;
}
