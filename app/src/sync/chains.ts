import type { Id } from '@hqms/domain/records';
import type { Journal } from './journal';

/** An unbroken run of a record's versions that this device's own writes made. */
interface Chain {
  from: number;
  to: number;
  /** For each write to another record that has since changed this one too, the version that this one had. */
  sideEffects: number[];
}

/** Keeps a device from conflicting with itself, without ever stepping over a colleague's version. */
export class Chains {
  private readonly chains = new Map<Id, Chain>();

  constructor(
    private readonly journal: Journal,
    private readonly prefix: string,
  ) {}

  /** No form is open yet, so only the chains of records with waiting changes or drafts still matter. */
  async load(isNeeded: (id: Id) => boolean): Promise<void> {
    for (const [id, chain] of await this.journal.load<Chain>(this.prefix)) {
      if (isNeeded(id)) this.chains.set(id, chain);
      else this.journal.stage(this.prefix + id, null);
    }
  }

  /** The version to send for a change that was made on `seen`. */
  advance(id: Id, seen: number): number {
    const chain = this.chains.get(id);
    return chain && chain.from <= seen && seen < chain.to ? chain.to : seen;
  }

  extend(id: Id, sent: number, made: number): void {
    const chain = this.chains.get(id);
    this.put(id, { from: chain?.to === sent ? chain.from : sent, to: made, sideEffects: [] });
  }

  noteSideEffect(id: Id, version: number): void {
    const chain = this.chains.get(id) ?? { from: 0, to: 0, sideEffects: [] };
    this.put(id, { ...chain, sideEffects: [...chain.sideEffects, version] });
  }

  /** How many of the versions after `seen` such writes can account for. */
  sideEffectsSince(id: Id, seen: number): number {
    return this.chains.get(id)?.sideEffects.filter((version) => version >= seen).length ?? 0;
  }

  private put(id: Id, chain: Chain): void {
    this.chains.set(id, chain);
    this.journal.stage(this.prefix + id, chain);
  }
}
