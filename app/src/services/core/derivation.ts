import type { Topics } from '../../sync';
import { afterPaint, late, type Stage } from './stage';

type Listener = () => void;

function isSame(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return Object.is(a, b);
  return a === b || (a.length === b.length && a.every((one, index) => Object.is(one, b[index])));
}

/** A value that follows some topics, for `useSyncExternalStore`. An array of the same members is no change. */
export class Derivation<T> {
  private revision = -1;
  private value: T | undefined;
  private listener: Listener | undefined;

  constructor(
    private readonly topics: Topics,
    private readonly names: readonly string[],
    private readonly stage: Stage,
    private readonly isLate: boolean,
    public read: () => T,
  ) {}

  readonly get = (): T => {
    if (this.isLate && late.has(this.tell)) return this.value as T;
    let revision = 0;
    for (const name of this.names) revision += this.topics.revision(name);
    if (revision !== this.revision) {
      const value = this.read();
      if (!isSame(value, this.value)) this.value = value;
      this.revision = revision;
    }
    return this.value as T;
  };

  readonly subscribe = (listener: Listener): (() => void) => {
    this.listener = listener;
    const stops = this.names.map((name) => this.topics.subscribe(name, this.hear));
    return () => {
      for (const stop of stops) stop();
      this.stage.missed.delete(this.tell);
      late.delete(this.tell);
    };
  };

  private readonly tell = (): void => this.listener?.();

  private readonly hear = (): void => {
    if (!this.stage.isShown) this.stage.missed.add(this.tell);
    else if (this.isLate) afterPaint(this.tell);
    else this.tell();
  };
}
