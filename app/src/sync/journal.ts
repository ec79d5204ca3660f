import { Failure } from '../api';
import type { Disk } from '../device/contracts';
import { takingTurns } from './turns';

/**
 * A workspace's way to the disk. `commit` is for the user's work, which may show only once it is stored.
 * `stage` is for what the server said, which shows at once and is stored with the next `flush`.
 */
export class Journal {
  private readonly staged = new Map<string, unknown>();
  private readonly inTurn = takingTurns();
  private closed = false;

  constructor(
    private readonly disk: Disk,
    private readonly onOutcome: (stored: boolean) => void,
  ) {}

  async load<T>(prefix: string): Promise<[name: string, value: T][]> {
    const rows = await this.disk.read(prefix);
    return rows.map(([key, value]) => [key.slice(prefix.length), JSON.parse(value) as T]);
  }

  /** Null deletes a row. */
  commit(rows: readonly (readonly [key: string, value: unknown])[]): Promise<void> {
    return this.inTurn(() => this.write(rows));
  }

  stage(key: string, value: unknown): void {
    this.staged.set(key, value);
  }

  /** Stores all that is staged or none of it. What fails stays staged, and gives false. */
  flush(): Promise<boolean> {
    return this.inTurn(async () => {
      const rows = [...this.staged];
      if (rows.length === 0) return true;
      await this.write(rows);
      for (const [key, value] of rows) if (this.staged.get(key) === value) this.staged.delete(key);
      return true;
    }).catch(() => false);
  }

  /** Resolves when nothing more will reach the disk. */
  async close(): Promise<void> {
    await this.flush();
    await this.inTurn(() => (this.closed = true));
  }

  private async write(rows: readonly (readonly [string, unknown])[]): Promise<void> {
    if (this.closed) throw new Failure('storageFull');
    try {
      await this.disk.write(rows.map(([key, value]) => [key, value === null ? null : JSON.stringify(value)]));
    } catch (cause) {
      this.onOutcome(false);
      throw new Failure('storageFull', { cause });
    }
    this.onOutcome(true);
  }
}
