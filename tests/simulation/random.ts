import { createHash } from 'node:crypto';

/** A reproducible sequence of choices. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `limit` - 1. */
  drawInteger(limit: number) {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest().readUInt32BE() % limit;
  }

  drawBoolean(probability: number) {
    return this.drawInteger(10_000) < probability * 10_000;
  }

  drawItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(items.length)];
  }
}
