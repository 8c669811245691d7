import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Seeded random values: the same seed gives the same sequence. */
export class Random {
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  nextFloat(min: number, max: number): number {
    return min + uniformFloat64(this.generator) * (max - min);
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextFloat(min, max + 1));
  }

  /** A bell-shaped value that stays within `spread` of `mean`. */
  nextAround(mean: number, spread: number): number {
    return mean + (this.nextFloat(-spread, spread) + this.nextFloat(-spread, spread)) / 2;
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat(0, 1) < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError('items must not be empty');
    }
    return item;
  }
}
