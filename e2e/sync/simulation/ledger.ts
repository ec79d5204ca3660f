import type { LogEntry } from '@hqms/domain/history';
import assert from 'node:assert/strict';
import type { QueueEntry } from '../../../app/src/redux';

interface Line {
  /** What the write should leave in the server's log. */
  mark: string;
  userId: string;
  /** False where a colleague may have done the very same first, which leaves nothing to log. */
  mustBeLogged: boolean;
  /** An upload that is given up on may have arrived, with each of its replies lost. */
  isUpload: boolean;
  fate: 'applied' | 'withheld';
}

const TEXT = /^Text \d+$/;
const isText = (value: unknown): value is string => typeof value === 'string' && TEXT.test(value);
const photoIdsIn = (values?: Record<string, unknown>) => (values?.photoIds ?? []) as string[];

function markOf({ kind, target, path, body }: QueueEntry) {
  if (target.entity === 'attachment') return `${target.id} ${kind === 'upload' ? 'addPhoto' : 'removePhoto'}`;
  const verb = kind === 'remove' ? 'withdraw' : path.split('/').at(-1);
  return `${target.id} ${Object.values({ ...body, seenQuestion: null }).find(isText) ?? body.result ?? body.grade ?? verb}`;
}

function marksOf({ entityId, action, reason, diff }: LogEntry) {
  if (action === 'addPhoto' || action === 'removePhoto') {
    const [old, next] = [photoIdsIn(diff.old), photoIdsIn(diff.new)];
    return [...old, ...next]
      .filter((id) => old.includes(id) !== next.includes(id))
      .map((id) => `${id} ${action}`);
  }
  const texts = [...Object.values(diff.new ?? {}), reason].filter(isText);
  const others = action === 'update' ? [diff.new?.result, diff.new?.grade] : [action];
  return [...new Set([...texts, ...others])].map((what) => `${entityId} ${what}`);
}

/** Every write that a user made, to be held against the server's log. */
export class Ledger {
  private readonly lines: Line[] = [];
  /** By seat and place in its queue. A place is reused only after its entry has gone. */
  private readonly latest = new Map<string, Line>();

  get size() {
    return this.lines.length;
  }

  get withheld() {
    return this.lines.filter((line) => line.fate === 'withheld').length;
  }

  made(seat: string, userId: string, entry: QueueEntry, isSolo: boolean) {
    const mark = markOf(entry);
    const isUpload = entry.kind === 'upload';
    const line: Line = {
      mark,
      userId,
      isUpload,
      mustBeLogged: isSolo || isUpload || mark.includes(' Text '),
      fate: 'applied',
    };
    this.lines.push(line);
    this.latest.set(`${seat}/${entry.seq}`, line);
  }

  /** The user gave it up, or it is still parked in their sight. */
  withhold(seat: string, entry: QueueEntry) {
    this.latest.get(`${seat}/${entry.seq}`)!.fate = 'withheld';
  }

  check(log: LogEntry[]) {
    const logged = new Map<string, number>();
    const authors = new Map<string, Set<string>>();
    for (const line of this.lines)
      authors.set(line.mark, (authors.get(line.mark) ?? new Set<string>()).add(line.userId));
    for (const entry of log) {
      for (const mark of marksOf(entry).filter((one) => authors.has(one))) {
        assert(authors.get(mark)!.has(entry.userId!), `"${mark}" is logged under the wrong name.`);
        const key = `${mark} by ${entry.userId}`;
        logged.set(key, (logged.get(key) ?? 0) + 1);
      }
    }

    const expected = new Map<string, { least: number; most: number }>();
    for (const { mark, userId, fate, mustBeLogged, isUpload } of this.lines) {
      const key = `${mark} by ${userId}`;
      const { least, most } = expected.get(key) ?? { least: 0, most: 0 };
      const isApplied = fate === 'applied';
      expected.set(key, {
        least: least + Number(isApplied && mustBeLogged),
        most: most + Number(isApplied || isUpload),
      });
    }
    for (const [key, { least, most }] of expected) {
      const count = logged.get(key) ?? 0;
      assert(count >= least, `"${key}" was lost: logged ${count} times of ${least}.`);
      assert(count <= most, `"${key}" was applied ${count} times, and at most ${most} were sent.`);
    }
  }
}
