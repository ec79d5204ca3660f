const ROUND_STEPS = [1, 2, 5, 10];
const MOST_INTERVALS = 4;

/** Round values, evenly spaced, that enclose `values`. None is negative, or above `ceiling`. */
export function axisTicks(values: readonly number[], ceiling = Infinity): number[] {
  const high = values.reduce((a, b) => Math.max(a, b), 0);
  const low = values.reduce((a, b) => Math.min(a, b), high);
  // A flat line still needs room above and below, and a small wobble should look small.
  const span = Math.max(high - low, high / 5, 1);
  const magnitude = 10 ** Math.floor(Math.log10(span / MOST_INTERVALS));
  const step = magnitude * (ROUND_STEPS.find((each) => each * magnitude * MOST_INTERVALS >= span) ?? 10);
  const last = Math.max(1, Math.ceil(Math.min(high + step / 4, Math.max(ceiling, high)) / step));
  const first = Math.max(0, Math.min(last - 2, Math.floor((low - step / 4) / step)));
  return Array.from({ length: last - first + 1 }, (_, index) => Number(((first + index) * step).toFixed(6)));
}

/** Splits a series where it has no value, so that a gap is drawn as a gap. */
export function unbrokenRuns<Point>(points: readonly (Point | null)[]): Point[][] {
  const runs: Point[][] = [[]];
  for (const point of points) {
    if (point === null) runs.push([]);
    else runs.at(-1)?.push(point);
  }
  return runs.filter((run) => run.length > 0);
}
