import { v5 as uuidV5 } from 'uuid';
import { describe, expect, it } from 'vitest';
import { by, cast, NOW, pharmacy, plan, planned, refusal, round, standard, ward } from '../../test/hospital';
import { refusalOf } from '../errors';
import { problemsOf } from '../validation';
import {
  addFinding,
  AUDIT_STATUSES,
  cancelAudit,
  closeAudit,
  completeAudit,
  editAuditDetails,
  editItem,
  findingAsSource,
  isLate,
  isOpenAudit,
  isReadyToClose,
  mayReadAudit,
  mayRunAudits,
  newAuditSchema,
  planAudit,
  reopenAudit,
  startAudit,
  type PlannedAudit,
  type Result,
} from '.';

const officer = by(cast.officer);
const times = (count: number, result: Result) => Array<Result>(count).fill(result);
const complete = ({ audit, items, actions }: ReturnType<typeof round>) =>
  completeAudit(audit, {}, items, actions, officer);

describe('planning', () => {
  it('copies the clause, whose id a question that quotes it keeps', () => {
    const { id, text } = standard.clauses[0]!;
    const audit = planAudit(
      { ...plan, questions: [{ question: text, clauseId: id }] },
      { standard },
      officer,
    );
    expect(audit.questions).toMatchObject([{ id, clauseRef: '1.1', clauseText: text }]);
  });

  it('asks a question only once', () => {
    const question = { id: ward, question: 'Is it locked?' };
    const refused = refusalOf(() =>
      planAudit({ ...plan, questions: [question, question] }, { standard }, officer),
    );
    expect(refused?.problems).toMatchObject({ 'questions[1].id': { code: 'repeated' } });
  });

  it('measures a title in code points, after trimming', () => {
    const fits = (title: string) => !problemsOf(newAuditSchema, { ...plan, title }).title;
    expect(['🏥'.repeat(2), '  ab  ', 'a'.repeat(121)].some(fits)).toBe(false);
    expect(['🏥'.repeat(120), 'abc'].every(fits)).toBe(true);
  });

  it('is late from the day after its date, and only until it starts', () => {
    expect(isLate(planned(1), '2026-03-10')).toBe(false);
    expect(isLate(planned(1), '2026-03-11')).toBe(true);
    expect(isLate(round(['pending']).audit, '2026-03-11')).toBe(false);
  });

  it('keeps its department once started', () => {
    expect(refusal(() => editAuditDetails(round(['pending']).audit, { departmentId: pharmacy }))).toBe(
      'auditNotPlanned',
    );
  });

  it('is run by quality roles, and read by its department’s manager too', () => {
    const who = (may: (actor: typeof cast.admin) => boolean) =>
      Object.entries(cast).flatMap(([name, actor]) => (may(actor) ? [name] : []));
    expect(who(mayRunAudits)).toEqual(['admin', 'officer']);
    expect(who((actor) => mayReadAudit(actor, plan))).toEqual(['admin', 'officer', 'manager']);
  });
});

describe('the round', () => {
  it('needs a question', () =>
    expect(refusal(() => startAudit(planned(0), {}, officer))).toBe('noQuestions'));

  it('starts with items whose ids any device can work out', () => {
    const { audit, items } = startAudit(planned(3), {}, officer);
    expect(items).toMatchObject(
      audit.questions.map(({ id }) => ({
        id: uuidV5(id, audit.id),
        version: 1,
        result: 'pending',
        grade: 'minor',
      })),
    );
  });

  it('never lands an answer on wording that the auditor did not see', () => {
    const { audit, items } = round(['pending']);
    expect(
      refusal(() => editItem(items[0]!, { result: 'compliant', seenQuestion: 'Older words' }, audit, [])),
    ).toBe('wordingChanged');
  });

  it('keeps a finding until its actions are withdrawn', () => {
    const { audit, items, actions } = round(['nonCompliant']);
    expect(refusalOf(() => editItem(items[0]!, { result: 'na' }, audit, actions))).toMatchObject({
      code: 'withdrawActionsFirst',
      blockers: [actions[0]!.id],
    });
    expect(editItem(items[0]!, { result: 'na' }, audit, []).result).toBe('na');
  });

  it('takes an action only on a finding', () => {
    const { audit, items } = round(['compliant']);
    expect(refusal(() => findingAsSource(items[0]!, audit))).toBe('notAFinding');
  });

  it('puts an added finding last', () => {
    const { audit } = round(times(2, 'pending'));
    expect(addFinding({ auditId: audit.id, question: 'Door wedged open' }, audit, officer)).toMatchObject({
      position: 2,
      addedInRound: true,
    });
  });
});

describe('completing', () => {
  it('scores 6 compliant, 2 non-compliant and 4 N/A as 75.0, whatever the grades', () => {
    const answered = round([...times(6, 'compliant'), ...times(2, 'nonCompliant'), ...times(4, 'na')]);
    const items = answered.items.map((item) => ({ ...item, grade: 'critical' as const }));
    expect(complete({ ...answered, items })).toMatchObject({
      status: 'completed',
      score: 75,
      completedAt: NOW,
    });
  });

  it('gives no score when everything is N/A', () => expect(complete(round(times(3, 'na'))).score).toBeNull());

  it('names the nine pending items', () => {
    const begun = round(['compliant', ...times(9, 'pending')]);
    expect(refusalOf(() => complete(begun))).toMatchObject({
      code: 'itemsPending',
      blockers: begun.items.slice(1).map(({ id }) => id),
    });
  });

  it('names the finding that has no action', () => {
    const answered = round(times(2, 'nonCompliant'));
    expect(refusalOf(() => complete({ ...answered, actions: answered.actions.slice(0, 1) }))).toMatchObject({
      code: 'findingsWithoutAction',
      blockers: [answered.items[1]!.id],
    });
  });

  it('is never dated before the last answer', () => {
    const { audit, items } = round(['compliant']);
    expect(
      completeAudit(audit, {}, items, [], by(cast.officer, { at: '2026-03-01T00:00:00.000Z' })).completedAt,
    ).toBe(NOW);
  });

  it('freezes the answers until a reopening clears the score', () => {
    const answered = round(['compliant']);
    const audit = complete(answered);
    expect(refusal(() => editItem(answered.items[0]!, { note: 'Later' }, audit, []))).toBe('auditFinished');
    expect(reopenAudit(audit)).toMatchObject({ status: 'inProgress', score: null, completedAt: null });
  });
});

describe('closing', () => {
  it('waits for every action to be verified', () => {
    const answered = round(times(2, 'nonCompliant'));
    const audit = complete(answered);
    const [first, second] = answered.actions.map((action) => ({ ...action, status: 'verified' as const }));
    expect(
      refusalOf(() => closeAudit(audit, [first!, { ...second!, status: 'submitted' }], officer)),
    ).toMatchObject({ code: 'actionsUnverified', blockers: [second!.id] });
    expect(closeAudit(audit, [first!, second!], officer)).toMatchObject({
      status: 'closed',
      closedById: cast.officer.userId,
      closedAt: NOW,
    });
    expect(
      [1, 2].map((verifiedCount) => isReadyToClose({ ...audit, actionCount: 2, verifiedCount })),
    ).toEqual([false, true]);
  });
});

describe('each state', () => {
  const { audit, items } = round(['compliant']);
  const verbs = {
    start: (one: PlannedAudit) => startAudit(one, {}, officer),
    answer: (one: PlannedAudit) => editItem(items[0]!, { result: 'na' }, one, []),
    complete: (one: PlannedAudit) => completeAudit(one, {}, items, [], officer),
    reopen: reopenAudit,
    close: (one: PlannedAudit) => closeAudit(one, [], officer),
    cancel: (one: PlannedAudit) => cancelAudit(one, 'Ward shut'),
  };
  const allowed = {
    planned: ['start', 'cancel'],
    inProgress: ['answer', 'complete', 'cancel'],
    completed: ['reopen', 'close'],
    closed: [],
    cancelled: [],
  };

  it.each(AUDIT_STATUSES)('allows only its own changes: %s', (status) => {
    const passing = Object.entries(verbs).flatMap(([name, verb]) =>
      refusal(() => verb({ ...audit, status })) ? [] : [name],
    );
    expect(passing).toEqual(allowed[status]);
    expect(isOpenAudit({ ...audit, status })).toBe(passing.length > 0);
  });
});
