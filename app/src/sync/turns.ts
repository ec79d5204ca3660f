export type InTurn = <T>(job: () => T | Promise<T>) => Promise<T>;

/** Runs jobs one after another, whether or not the one before succeeded. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
