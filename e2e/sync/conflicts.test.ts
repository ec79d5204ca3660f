import { expect } from 'vitest';
import { test } from './fixtures';
import type { Tablet } from './tablet';

const choose = async (tablet: Tablet, choice: 'keepMine' | 'takeTheirs') => {
  await tablet.workspace.decide(tablet.workspace.outbox.next!, choice);
  return tablet.push();
};

test('two auditors conflict only where they disagree, and the queue waits there', async ({
  ana,
  ben,
  round,
}) => {
  await ana.audits.answer(round.item(ana, 0), 'compliant');
  await ana.audits.answer(round.item(ana, 1), 'compliant');
  await ana.audits.note(round.item(ana, 1), 'Checked twice');
  await ben.audits.answer(round.item(ben, 0), 'compliant');
  await ben.audits.answer(round.item(ben, 1), 'na');
  await ben.audits.grade(round.item(ben, 1), 'major');
  await ben.audits.answer(round.item(ben, 2), 'na');
  await ana.push();

  expect(await ben.push()).toBe('conflict');
  await ben.restart();
  expect(ben.queue[0]).toMatchObject({
    body: { result: 'na' },
    error: { current: { result: 'compliant', changedById: ana.workspace.userId } },
  });
  expect((await round.onServer()).items[2]!.result).toBe('pending');

  expect(await choose(ben, 'keepMine')).toBe('done');
  expect((await round.onServer()).items).toMatchObject([
    { result: 'compliant' },
    { result: 'na', grade: 'major', note: 'Checked twice' },
    { result: 'na' },
    { result: 'pending' },
  ]);
});

test('a refetch under an open form does not hide a colleague’s change', async ({ ana, ben, round }) => {
  const opened = round.item(ben, 0);
  await ana.audits.note(round.item(ana, 0), 'Hers');
  await ana.push();
  await ben.pull();
  await ben.audits.note(opened, 'His');

  expect(await ben.push()).toBe('conflict');
  await choose(ben, 'takeTheirs');
  expect(round.item(ben, 0).note).toBe('Hers');
});

test('a lost reply never lets a later edit step over a colleague’s', async ({ ana, ben, round }) => {
  await ben.audits.answer(round.item(ben, 0), 'na');
  await ben.audits.note(round.item(ben, 0), 'His');
  ben.network = async (_, deliver) => {
    await deliver();
    ben.network = (_, next) => next();
    throw new Error('The reply was lost.');
  };
  await ben.push();
  await ana.pull();
  await ana.audits.note(round.item(ana, 0), 'Hers');
  await ana.push();

  expect(await ben.push()).toBe('conflict');
  expect((await round.onServer()).items[0]!.note).toBe('Hers');
});

test('Keep mine cannot overrule a completed audit, and the text stays', async ({ ana, ben, round }) => {
  await ben.audits.note(round.item(ben, 0), 'Seal broken');
  for (const position of [0, 1, 2, 3]) await ana.audits.answer(round.item(ana, position), 'compliant');
  await ana.audits.complete(round.audit(ana));
  await ana.push();
  await ben.push();
  await choose(ben, 'keepMine');

  expect(ben.queue).toMatchObject([
    { state: 'parked', error: { code: 'auditFinished' }, body: { note: 'Seal broken' } },
  ]);
  expect((await round.onServer()).items[0]!.note).toBe('');
});

test('both auditors start offline, and both rounds are kept', async ({ ana, ben, planned }) => {
  for (const [position, tablet] of [ana, ben].entries()) {
    await tablet.audits.start(planned.audit(tablet));
    await tablet.audits.answer(planned.item(tablet, position), 'compliant');
  }
  expect([await ana.push(), await ben.push()]).toEqual(['done', 'done']);
  expect((await planned.onServer()).tally).toMatchObject({ compliant: 2, pending: 2 });
});

test.for([
  ['keepMine', 'Question 1', 'compliant', []],
  ['takeTheirs', 'Reworded', 'pending', ['wordingChanged']],
] as const)(
  '%s on a start whose plan was edited meanwhile',
  async ([choice, question, result, parked], { ana, ben, planned }) => {
    await ben.audits.start(planned.audit(ben));
    await ben.audits.answer(planned.item(ben, 0), 'compliant');
    await ben.audits.answer(planned.item(ben, 1), 'na');
    const opened = planned.audit(ana);
    const questions = opened.questions!.map((one, index) =>
      index === 0 ? { ...one, question: 'Reworded' } : one,
    );
    await ana.audits.edit(opened, { questions });
    await ana.push();

    expect(await ben.push()).toBe('conflict');
    await choose(ben, choice);
    expect((await planned.onServer()).items).toMatchObject([{ question, result }, { result: 'na' }, {}, {}]);
    expect(ben.queue.map(({ error }) => error?.code)).toEqual(parked);
  },
);

test('a verification of evidence that has since changed is never forced through', async ({
  ana,
  ben,
  round,
  hospital,
}) => {
  const item = await ana.audits.answer(round.item(ana, 0), 'nonCompliant');
  const raised = await ana.actions.raise({
    sourceType: 'auditItem',
    sourceId: item.id,
    ownerId: ana.workspace.userId,
    description: 'Fit a lock',
    dueDate: '2099-01-01',
  });
  await ana.actions.submit(raised, { evidenceNote: 'Fitted' });
  await ana.push();
  await ben.pull();
  await ben.actions.verify(ben.workspace.records.get('correctiveAction', raised.id)!);
  await ana.actions.edit(ana.workspace.records.get('correctiveAction', raised.id)!, { rootCause: 'No key' });
  await ana.push();

  expect(await ben.push()).toBe('conflict');
  expect(await choose(ben, 'keepMine')).toBe('conflict');
  expect(await choose(ben, 'takeTheirs')).toBe('done');
  expect(await hospital.get(`/corrective-actions/${raised.id}`)).toMatchObject({ status: 'submitted' });
});

test('a refused Complete does not show as completed, and can be made again', async ({ ana, ben, round }) => {
  for (const position of [0, 1, 2, 3]) await ben.audits.answer(round.item(ben, position), 'compliant');
  await ben.audits.complete(round.audit(ben));
  await ana.audits.addFinding({ auditId: round.id, question: 'Sharps bin overfull' });
  await ana.push();
  await ben.push();
  await ben.pull();
  expect(ben.queue).toMatchObject([{ state: 'parked', error: { code: 'itemsPending' } }]);
  expect(round.audit(ben).status).toBe('inProgress');

  await ben.audits.answer(round.item(ben, 4), 'na');
  await ben.audits.complete(round.audit(ben));
  await ben.push();
  expect(ben.queue).toEqual([]);
  expect((await round.onServer()).score).toBe(100);
});

test('an answer that is parked for its wording goes in once the auditor vouches for it', async ({
  ana,
  ben,
  planned,
}) => {
  await ben.audits.start(planned.audit(ben));
  await ben.audits.answer(planned.item(ben, 0), 'compliant');
  const questions = planned
    .audit(ana)
    .questions!.map((one) => ({ ...one, question: `${one.question}, reworded` }));
  await ana.audits.start(await ana.audits.edit(planned.audit(ana), { questions }));
  await ana.push();
  await ben.push();
  const [parked] = ben.queue;
  expect(parked).toMatchObject({ state: 'parked', error: { params: { question: 'Question 1, reworded' } } });

  // The sender is woken by the store, and must by then find the entry ready.
  const ready: unknown[] = [];
  ben.runtime.store.subscribe(() => ready.push(ben.workspace.outbox.next?.state));
  await ben.workspace.decide(parked!, 'retry', { seenQuestion: 'Question 1, reworded' });
  expect(ready.at(-1)).toBe('waiting');
  await ben.push();
  expect((await planned.onServer()).items[0]!.result).toBe('compliant');
});
