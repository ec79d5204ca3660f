import type { Builder } from './builder';

export async function documents({ run }: Builder): Promise<void> {
  await run('select 1');
}
