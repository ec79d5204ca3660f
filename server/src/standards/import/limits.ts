import { Refusal } from '@hqms/domain/errors';
import { LIMITS } from '@hqms/domain/records';

/** Rows times columns, over all sheets. One stray cell far to the right makes every row that wide. */
const MOST_CELLS = 5_000_000;

export function requireRowsWithinLimit(rows: number): void {
  if (rows > LIMITS.importRows)
    throw new Refusal('importTooManyRows', { params: { max: LIMITS.importRows } });
}

export function requireCellsWithinLimit(cells: number): void {
  if (cells > MOST_CELLS) throw new Refusal('importTooManyCells', { params: { max: MOST_CELLS } });
}
