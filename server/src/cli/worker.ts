import { Refusal } from '@hqms/domain/errors';
import { workerData } from 'piscina';
import { openDatabase, type Storage } from '../db/open';
import { PhotoFolder } from '../files/photoFolder';
import { AREAS } from '../http/areas';
import type { JobOrder, JobResult } from '../records/jobs';

const storage = workerData as Storage;
const context = { db: await openDatabase(storage), photos: new PhotoFolder(storage.dataFolder) };
const jobs = AREAS.flatMap((area) => area.jobs ?? []);

export default async function work({ name, input }: JobOrder): Promise<JobResult> {
  const job = jobs.find((one) => one.name === name);
  if (!job) throw new Error(`No area lists the job ${name}.`);
  try {
    return { output: await job.run(input as never, context) };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, details: error.details };
    throw error;
  }
}
