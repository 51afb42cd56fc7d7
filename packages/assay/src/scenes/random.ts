/** A seeded stream of random numbers (mulberry32), so that a seed always gives the same scene. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d) ^ 0x9e3779b9;
  }

  next(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), 1 | this.state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.next();
  }

  /** Uniform within `reach` of zero. */
  within(reach: number): number {
    return this.between(-reach, reach);
  }

  angle(): number {
    return this.between(0, 2 * Math.PI);
  }

  /** Bell-shaped with a standard deviation of one, and never beyond three. */
  normal(): number {
    return this.within(1) + this.within(1) + this.within(1);
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[Math.floor(this.next() * choices.length)]!;
  }

  /** An independent stream, so that what one part of a scene draws does not change the others. */
  fork(): Random {
    return new Random(Math.floor(this.next() * 2 ** 31));
  }
}
