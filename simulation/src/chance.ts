import { createHash } from "node:crypto";

/** Every choice of a night, from one seed, so that the night can be replayed. */
export class Chance {
  private draws = 0;

  constructor(private readonly seed: number) {}

  hex(digits: number): string {
    return createHash("sha256")
      .update(`${this.seed} ${this.draws++}`)
      .digest("hex")
      .slice(0, digits);
  }

  fraction(): number {
    return parseInt(this.hex(12), 16) / 16 ** 12;
  }

  between(least: number, most: number): number {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  happens(probability: number): boolean {
    return this.fraction() < probability;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.between(0, items.length - 1)] as T;
  }

  weighted<T>(options: readonly [weight: number, item: T][]): T {
    let left = this.fraction() * options.reduce((sum, [weight]) => sum + weight, 0);
    return (options.find(([weight]) => (left -= weight) < 0) as [number, T])[1];
  }
}
