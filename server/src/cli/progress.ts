const QUIET_MS = 2_000;

/** Returns a function that says how far long work has come: on standard error, and every two seconds at most. */
export function progressOf(work: string): (done: number, total: number) => void {
  let saidAt = Date.now();
  return (done, total) => {
    if (Date.now() - saidAt < QUIET_MS) return;
    saidAt = Date.now();
    console.error(`${work}: ${Math.floor((100 * done) / total)}%`);
  };
}

export const counted = (count: number, thing: string): string =>
  `${count.toLocaleString('en')} ${thing}${count === 1 ? '' : 's'}`;
