import { toInstant, type Instant } from '../calendar';
import { refuseField } from '../errors';

/** A device's "now" may run a little ahead of the server's. */
const CLOCK_SLACK_MS = 30_000;

/** `given` in UTC, refused on the field at `path` if it has not happened yet. */
export function pastInstant(path: string, given: string, now: Instant): Instant {
  if (Date.parse(given) > Date.parse(now) + CLOCK_SLACK_MS) refuseField(path, 'inFuture');
  return toInstant(given);
}
