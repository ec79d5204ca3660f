import { Failure } from '../api';
import type { Journal } from './journal';

/** Text that is still being typed. It is kept like the queue: for its author alone, and past sign-out. */
export class Drafts {
  private values = new Map<string, unknown>();

  constructor(
    private readonly journal: Journal,
    private readonly prefix: string,
  ) {}

  async load(): Promise<void> {
    this.values = new Map(await this.journal.load(this.prefix));
  }

  get<T>(key: string): T | undefined {
    return this.values.get(key) as T | undefined;
  }

  keys(): string[] {
    return [...this.values.keys()];
  }

  /** Null removes it. Keystrokes that come while the disk is busy are stored together. */
  async set(key: string, value: unknown): Promise<void> {
    if (value !== null) this.values.set(key, value);
    else if (!this.values.delete(key)) return;
    this.journal.stage(this.prefix + key, value);
    if (!(await this.journal.flush())) throw new Failure('storageFull');
  }
}
