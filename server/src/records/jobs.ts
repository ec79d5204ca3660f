import { Refusal, type ErrorCode, type RefusalDetails } from '@hqms/domain/errors';
import { Piscina } from 'piscina';
import type { Db, Storage } from '../db/open';
import type { PhotoFolder } from '../files/photoFolder';

/** What a job has in the worker thread. The database connection is its own, and is for reading. */
export interface JobContext {
  db: Db;
  photos: PhotoFolder;
}

/**
 * Work that would hold up other requests. Input and output are copied between threads, so a Buffer
 * arrives as a Uint8Array. `run` should `import()` any heavy library, to keep it out of the main thread.
 */
export interface Job<Input, Output> {
  name: string;
  run: (input: Input, context: JobContext) => Promise<Output>;
}

export interface JobOrder {
  name: string;
  input: unknown;
}

export type JobResult = { output: unknown } | { code: ErrorCode; details: RefusalDetails };

const IDLE_MS = 30_000;

export class JobPool {
  private pool: Piscina<JobOrder, JobResult> | undefined;

  constructor(
    private readonly workerFile: string,
    private readonly storage: Storage,
  ) {}

  async run<Input, Output>({ name }: Job<Input, Output>, input: Input): Promise<Output> {
    this.pool ??= new Piscina({
      filename: this.workerFile,
      workerData: this.storage,
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: IDLE_MS,
      atomics: 'disabled',
    });
    const result = await this.pool.run({ name, input });
    if ('code' in result) throw new Refusal(result.code, result.details);
    return result.output as Output;
  }

  async close(): Promise<void> {
    await this.pool?.close();
  }
}
