import type { Builder } from './builder';

export async function indexes({ run }: Builder): Promise<void> {
  await run('select 1');
}
