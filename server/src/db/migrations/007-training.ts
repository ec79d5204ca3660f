import type { Builder } from './builder';

export async function training({ run }: Builder): Promise<void> {
  await run('select 1');
}
