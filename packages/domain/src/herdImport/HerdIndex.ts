import { createTagKey } from '../herd/index.ts';
import type { ParsedRow } from './parseSheet.ts';
import type { HerdAnimal } from './plan.ts';
import { RowError } from './RowError.ts';
import { listTagSpellings } from './tagSpellings.ts';

const PADDED_TAG_PATTERN = /^0+(\d+)$/;

/** A tag or EID may have several holders, when two phones registered it offline. */
export class HerdIndex {
  private readonly animalsByTagKey = new Map<string, HerdAnimal[]>();
  private readonly animalsByEid = new Map<string, HerdAnimal[]>();
  private readonly paddedTagsByNumber = new Map<string, string>();

  constructor(animals: readonly HerdAnimal[]) {
    for (const animal of animals) {
      if (PADDED_TAG_PATTERN.test(animal.tag)) {
        this.paddedTagsByNumber.set(animal.tag.replace(PADDED_TAG_PATTERN, '$1'), animal.tag);
      }
      this.animalsByTagKey.set(createTagKey(animal.tag), [...this.listByTag(animal.tag), animal]);
      if (animal.eid !== null) {
        this.animalsByEid.set(animal.eid, [...this.listByEid(animal.eid), animal]);
      }
    }
  }

  listByTag(tag: string): HerdAnimal[] {
    return this.animalsByTagKey.get(createTagKey(tag)) ?? [];
  }

  /** Throws a `RowError` when the row's tag and EID point to more than one animal. */
  findAnimal({ tag, eid }: ParsedRow): HerdAnimal | undefined {
    const eidHolders = eid === undefined ? [] : this.listByEid(eid);
    let matches = this.listByTag(tag);
    if (eidHolders[0]) {
      matches = tag === eid ? eidHolders : matches.filter((animal) => animal.eid === eid);
      if (matches.length === 0) {
        throw new RowError('eid_in_use', { value: eidHolders[0].tag });
      }
    }
    if (matches.length > 1) {
      throw new RowError('tag_ambiguous');
    }
    if (matches.length === 0) {
      this.assertNotReformatted(tag);
    }
    return matches[0];
  }

  /** A spreadsheet saves 007 as 7, or 1234 as 1.234, which would register the animal again. */
  private assertNotReformatted(tag: string): void {
    for (const spelling of listTagSpellings(tag)) {
      const storedTag = this.listByTag(spelling)[0]?.tag ?? this.paddedTagsByNumber.get(spelling);
      if (storedTag !== undefined) {
        throw new RowError('tag_reformatted', { value: storedTag });
      }
    }
  }

  private listByEid(eid: string): HerdAnimal[] {
    return this.animalsByEid.get(eid) ?? [];
  }
}
