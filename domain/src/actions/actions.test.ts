import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { by, cast, NOW, pharmacy, refusal, round, ward } from '../../test/hospital';
import { localDay } from '../calendar';
import { refusalOf } from '../errors';
import type { Person } from '../people';
import { newRecord, type Membership } from '../records';
import {
  actionListing,
  editAction,
  GRADES,
  isDueSoon,
  isOverdue,
  mayCheckAction,
  mayRaiseAction,
  mayReadAction,
  reopenAction,
  requireWithdrawable,
  submitEvidence,
  suggestedDueDate,
  suggestedOwner,
  verifyAction,
  type ActionFilter,
  type CorrectiveAction,
} from '.';

const open = round(['nonCompliant']).actions[0]!;
const submitted = submitEvidence(
  { ...open, photoIds: [ward] },
  { evidenceNote: ' Lock fitted ' },
  by(cast.nurse),
);
const verified = verifyAction(submitted, by(cast.manager));

const who = (may: (actor: Membership) => boolean) =>
  Object.entries(cast).flatMap(([name, actor]) => (may(actor) ? [name] : []));
const whoPasses = (rule: (actor: Membership) => unknown) =>
  who((actor) => refusal(() => rule(actor)) === null);

describe('raising an action', () => {
  it('suggests 30, 14 or 2 days by grade', () => {
    expect(GRADES.map((grade) => suggestedDueDate(grade, '2026-03-10'))).toEqual([
      '2026-04-09',
      '2026-03-24',
      '2026-03-12',
    ]);
  });

  it('suggests the active manager who is closest to the department', () => {
    const manager = (displayName: string, departmentIds: string[], active = true): Person => ({
      ...newRecord(undefined, by(cast.admin)),
      displayName,
      role: 'manager',
      departmentIds,
      active,
    });
    const people = [
      manager('Left', [ward], false),
      manager('Matron', [ward, pharmacy]),
      manager('Sister', [ward]),
    ];
    expect(suggestedOwner(people, ward)?.displayName).toBe('Sister');
    expect(suggestedOwner(people, null)).toBeUndefined();
  });

  it('is for overseers, and for engineers on work orders', () => {
    expect(who((actor) => mayRaiseAction(actor, open))).toEqual(['admin', 'officer', 'manager']);
    expect(who((actor) => mayRaiseAction(actor, { sourceType: 'workOrder', departmentId: null }))).toEqual([
      'admin',
      'officer',
      'engineer',
    ]);
  });

  it('shows it to its owner and to no other staff', () => {
    expect(who((actor) => mayReadAction(actor, open))).toEqual(['admin', 'officer', 'manager', 'nurse']);
  });
});

describe('a due date', () => {
  it('of 10 March 2026 in New York is overdue from 04:00 UTC on the 11th', () => {
    const overdueAt = (instant: string) => isOverdue(open, localDay(instant, 'America/New_York'));
    expect(overdueAt('2026-03-11T03:59:59.999Z')).toBe(false);
    expect(overdueAt('2026-03-11T04:00:00.000Z')).toBe(true);
  });

  it('is missed whether or not evidence is waiting, until it is verified', () => {
    expect([open, submitted, verified].map((action) => isOverdue(action, '2026-03-11'))).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('is soon within seven days', () => {
    expect(
      ['2026-03-02', '2026-03-03', '2026-03-10', '2026-03-11'].map((today) => isDueSoon(open, today)),
    ).toEqual([false, true, true, false]);
  });

  it('is moved by quality roles, with a reason that the timeline keeps', () => {
    const edit = { dueDate: '2026-04-01', reason: 'Parts delayed' };
    expect(whoPasses((actor) => editAction(open, edit, by(actor)))).toEqual(['admin', 'officer']);
    expect(
      refusalOf(() => editAction(open, { ...edit, reason: ' ' }, by(cast.officer)))?.problems,
    ).toHaveProperty('reason');
    expect(editAction(open, edit, by(cast.officer)).timeline.at(-1)).toMatchObject({
      kind: 'rescheduled',
      from: '2026-03-10',
      to: '2026-04-01',
      reason: 'Parts delayed',
    });
  });
});

describe('evidence', () => {
  it('comes from the owner alone', () => {
    expect(whoPasses((actor) => submitEvidence(open, { evidenceNote: 'Done' }, by(actor)))).toEqual([
      'nurse',
    ]);
  });

  it('is never checked by its owner, even an administrator', () => {
    const own = submitEvidence(
      { ...open, ownerId: cast.admin.userId },
      { evidenceNote: 'Done' },
      by(cast.admin),
    );
    expect(whoPasses((actor) => verifyAction(own, by(actor)))).toEqual(['officer', 'manager']);
    expect(refusal(() => reopenAction(own, 'No', by(cast.admin)))).toBe('ownEvidence');
  });

  it('is verified at the time the rule runs, whatever the device claims', () => {
    expect(verifyAction(submitted, by(cast.officer, { at: '2026-01-01T00:00:00.000Z' })).verifiedAt).toBe(
      NOW,
    );
  });

  it('stays in the timeline when a new round begins', () => {
    const reopened = reopenAction(verified, 'The lock broke', by(cast.officer));
    expect(reopened).toMatchObject({
      status: 'reopened',
      evidenceNote: '',
      photoIds: [],
      verifiedById: null,
    });
    expect(reopened.timeline).toMatchObject([
      { kind: 'raised' },
      { kind: 'submitted', note: 'Lock fitted', photoIds: [ward] },
      { kind: 'verified' },
      { kind: 'reopened', reason: 'The lock broke' },
    ]);
  });

  it('stops reassignment and withdrawal', () => {
    expect(refusal(() => editAction(submitted, { ownerId: cast.porter.userId }, by(cast.officer)))).toBe(
      'actionNotOpen',
    );
    const candidates = [
      open,
      { ...open, photoIds: [ward] },
      submitted,
      reopenAction(submitted, 'No', by(cast.officer)),
    ];
    expect(candidates.map((action) => refusal(() => requireWithdrawable(action)) === null)).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });
});

describe('any history', () => {
  const anyone = fc.constantFrom(...Object.values(cast));
  const steps = fc.array(
    fc.record({
      verb: fc.constantFrom('submit', 'verify', 'reopen', 'reassign'),
      actor: anyone,
      other: anyone,
    }),
    { maxLength: 80, size: 'max' },
  );

  it('keeps every event, lets nobody verify their own work, and lists work for exactly those who can do it', () => {
    let verifications = 0;
    fc.assert(
      fc.property(steps, (history) => {
        let action = open;
        for (const { verb, actor, other } of history) {
          const before = action;
          const rules: Record<typeof verb, () => CorrectiveAction> = {
            submit: () => submitEvidence(before, { evidenceNote: 'Done' }, by(actor)),
            verify: () => verifyAction(before, by(actor)),
            reopen: () => reopenAction(before, 'No', by(actor)),
            reassign: () => editAction(before, { ownerId: other.userId }, by(actor)),
          };
          const listed = (filter: ActionFilter) => actionListing.matches(before, filter, by(actor));
          expect(listed({ owed: true })).toBe(refusal(rules.submit) === null);
          expect(listed({ toVerify: true })).toBe(refusal(rules.verify) === null);

          if (refusal(rules[verb])) continue;
          action = rules[verb]();
          expect(action.timeline.slice(0, before.timeline.length)).toEqual(before.timeline);
          if (verb !== 'verify') continue;
          verifications += 1;
          expect(mayCheckAction(actor, before)).toBe(true);
          expect([action.ownerId, action.submittedById]).not.toContain(action.verifiedById);
        }
      }),
      { seed: 4, numRuns: 60 },
    );
    expect(verifications).toBeGreaterThan(10);
  });
});
