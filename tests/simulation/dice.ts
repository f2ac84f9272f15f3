import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** All chance in a run comes from here, which is what lets a seed replay. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Neighbouring seeds start from neighbouring states.
    this.generator.unsafeJump?.();
  }

  /** Both ends included. */
  between(low: number, high: number) {
    return unsafeUniformIntDistribution(low, high, this.generator);
  }

  fraction() {
    return this.between(0, 2 ** 30 - 1) / 2 ** 30;
  }

  chance(probability: number) {
    return this.fraction() < probability;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[this.between(0, choices.length - 1)]!;
  }

  weighted<Name extends string>(weights: Record<Name, number>): Name {
    const entries = Object.entries<number>(weights);
    let left = this.fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    return entries.find(([, weight]) => (left -= weight) < 0)![0] as Name;
  }

  uuid() {
    const hex = (digits: number) =>
      this.between(0, 16 ** digits - 1)
        .toString(16)
        .padStart(digits, '0');
    return `${hex(4)}${hex(4)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`;
  }
}
