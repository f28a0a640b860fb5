import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park-Miller generator. Equal seeds give equal sequences. */
export class Random {
  private state: number;

  constructor(seed: string) {
    this.state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  }

  /** Uniform between `min` and `max`, both excluded. */
  getNumber(min: number = 0, max: number = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * this.state) / MODULUS;
  }

  getBoolean(probability: number): boolean {
    return this.getNumber() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.getNumber(0, items.length))];
    if (item === undefined) {
      throw new Error('items must not be empty');
    }
    return item;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.getNumber() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}
