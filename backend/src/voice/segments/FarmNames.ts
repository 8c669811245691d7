import { COMMON_BREEDS } from '@aboio/domain/herd';
import { MAX_NAME_LENGTH } from '@aboio/domain/text';
import {
  createSpokenNameKey,
  findClosestNames,
  type IndexedName,
  indexNames,
  type InterpretRequest,
  type NameKey,
  type SpeechToken,
} from '@aboio/domain/voice';

import type { NameSegment } from './segment.ts';

type NameKind = NameSegment['kind'];

const NAME_KINDS: NameKind[] = ['breed', 'lot', 'paddock'];
const COMMON_BREED_NAMES = indexNames(COMMON_BREEDS.map(({ name }) => name)).map(removeGender);

/** The lot, paddock and breed names of one request. */
export class FarmNames {
  private readonly names: Record<NameKind, IndexedName[]>;
  private readonly lookupKeys: Set<string>;
  private readonly firstTerms: Set<string | undefined>;

  constructor({
    lotNames = [],
    paddockNames = [],
    breedNames = [],
  }: Omit<InterpretRequest, 'text'>) {
    const farmBreeds = indexNames(breedNames).map(removeGender);
    const otherBreeds = COMMON_BREED_NAMES.filter(
      (breed) => findClosestNames(breed, farmBreeds).length === 0,
    );
    this.names = {
      lot: indexNames(lotNames),
      paddock: indexNames(paddockNames),
      breed: [...farmBreeds, ...otherBreeds],
    };
    this.firstTerms = new Set(
      Object.values(this.names)
        .flat()
        .map(({ terms }) => terms[0]),
    );
    this.lookupKeys = new Set(
      NAME_KINDS.flatMap((kind) => this.names[kind].map((name) => createLookupKey(kind, name))),
    );
  }

  canStartName(token: SpeechToken): boolean {
    const key = createSpokenNameKey([token]);
    return [key, removeGender(key)].some(({ terms }) => this.firstTerms.has(terms[0] ?? ''));
  }

  /** Returns the kinds that have a name which sounds exactly like `tokens`. */
  listKinds(tokens: SpeechToken[]): NameKind[] {
    const key = createSpokenNameKey(tokens);
    return NAME_KINDS.filter((kind) =>
      this.lookupKeys.has(createLookupKey(kind, kind === 'breed' ? removeGender(key) : key)),
    );
  }

  /** Returns the farm's name for `tokens`, if exactly one matches best. */
  findName(kind: NameKind, tokens: SpeechToken[]): string | undefined {
    const key = createSpokenNameKey(tokens);
    const matches = findClosestNames(kind === 'breed' ? removeGender(key) : key, this.names[kind]);
    return matches.length === 1 ? matches[0] : undefined;
  }

  /** Falls back to the name as spoken, for the phone to ask about. */
  createSegment(kind: NameKind, tokens: SpeechToken[]): NameSegment {
    const hasLotNoun = kind === 'lot' && createSpokenNameKey(tokens).noun !== undefined;
    return {
      kind,
      value: this.findName(kind, tokens) ?? formatName(tokens.slice(hasLotNoun ? 1 : 0)),
    };
  }
}

function createLookupKey(kind: NameKind, { terms }: NameKey): string {
  return `${kind} ${terms.join(' ')}`;
}

/** A breed agrees with its animal: a "vaca holandesa" is of the breed "Holandês". */
function removeGender<Key extends NameKey>(key: Key): Key {
  return { ...key, terms: key.terms.map((term) => term.replace(/(esa|[aeiou])$/, '')) };
}

function formatName(tokens: SpeechToken[]): string {
  const words = tokens.map(({ text, spoken }) => (/^\d/.test(text) ? text : spoken));
  const name = words
    .join(' ')
    .replace(/\b0 (?=\d)/g, '0')
    .replace(/^(d[aeo]s?|n[uú]mero) /i, '');
  return name.slice(0, MAX_NAME_LENGTH).trim();
}
