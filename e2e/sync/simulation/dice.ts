import { createHash } from 'node:crypto';
import { v4 as uuidV4 } from 'uuid';

/** Every choice of a run, from its seed. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: number) {}

  private bytes() {
    return createHash('md5').update(`${this.seed}/${this.rolls++}`).digest();
  }

  id = () => uuidV4({ random: this.bytes() });
  below = (limit: number) => this.bytes().readUInt32BE() % limit;
  chance = (share: number) => this.below(10_000) < share * 10_000;
  pick = <T>(options: readonly T[]): T | undefined => options[this.below(options.length || 1)];

  weighted<T>(options: readonly (readonly [weight: number, option: T])[]): T {
    let roll = this.below(options.reduce((sum, [weight]) => sum + weight, 0));
    return options.find(([weight]) => (roll -= weight) < 0)![1];
  }
}
