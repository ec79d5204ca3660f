import { randomUUID } from 'node:crypto';
import { addDays } from '@hqms/domain/calendar';
import { compareBy } from '@hqms/domain/records';
import { ASSIGNMENT_STATUSES, assignmentListing } from '@hqms/domain/training';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startHospital, type Hospital } from './support';

const timeZone = 'America/New_York';

let h: Hospital;
beforeEach(async () => {
  h = await startHospital({ timeZone, now: '2025-01-20T15:00:00Z' });
});
afterEach(() => h.stop());

const quiz = (size: number) =>
  Array.from({ length: size }, (_, index) => ({
    text: `Question ${index + 1}`,
    options: ['Wrong', 'Right'],
    correctIndex: 1,
  }));
const handHygiene = { title: 'Hand hygiene', validityMonths: 12, passMark: 80, questions: quiz(5) };
const addProgram = (extra = {}) => h.officer.post('/training-programs', { ...handHygiene, ...extra });

async function assign(program, learner = h.staff, dueDate = '2025-02-10') {
  const body = { programId: program.id, dueDate, userIds: [learner.id] };
  return (await h.officer.post('/training-assignments', body)).items[0];
}

const answering = (program, right: number) => ({
  programVersion: program.version,
  answers: program.questions.map((_, index) => Number(index < right)),
});
const attempt = (assignment, program, right: number, learner = h.staff) =>
  learner.verb(`/training-assignments/${assignment.id}`, 'attempt', answering(program, right));
const listed = async (who, query = '') => (await who.get(`/training-assignments?${query}`)).items;

async function changeUser({ id }, changes) {
  await h.admin.patch(`/users/${id}`, { version: (await h.admin.get(`/users/${id}`)).version, ...changes });
}

describe('programs', () => {
  it('names the field of a program that cannot be saved', async () => {
    const [question] = quiz(1);
    for (const [extra, name] of [
      [{ questions: [] }, 'questions'],
      [{ questions: quiz(51) }, 'questions'],
      [{ questions: [{ ...question, correctIndex: 2 }] }, 'questions[0].correctIndex'],
      [{ questions: [{ ...question, options: ['Only'] }] }, 'questions[0].options'],
      [{ questions: [{ ...question, options: ['Same', ' Same'] }] }, 'questions[0].options[1]'],
      [{ passMark: 101 }, 'passMark'],
      [{ validityMonths: 0 }, 'validityMonths'],
      [{ documentId: randomUUID() }, 'documentId'],
    ] as const) {
      const { status, body } = await h.officer.send('POST', '/training-programs', {
        ...handHygiene,
        ...extra,
      });
      expect([status, Object.keys(body.fields)]).toEqual([422, [name]]);
    }
    expect((await h.manager.send('POST', '/training-programs', handHygiene)).status).toBe(403);
  });

  it('shows a learner only the programs assigned to them', async () => {
    const [mine, other] = [await addProgram(), await addProgram({ title: 'Fire safety' })];
    await assign(mine);
    expect((await h.staff.get('/training-programs')).items.map(({ id }) => id)).toEqual([mine.id]);
    expect((await h.staff.send('GET', `/training-programs/${other.id}`)).status).toBe(403);
    expect((await h.manager.get('/training-programs')).items).toHaveLength(2);
  });

  it('gives the correct answers to quality roles alone, by any route', async () => {
    const { id } = await addProgram();
    const path = `/training-programs/${id}`;
    const key = { 'Idempotency-Key': randomUUID() };
    const edit = { version: 1, questions: quiz(4) };
    const program = await h.officer.patch(path, edit, key);
    expect((await h.admin.get(path)).questions[0].correctIndex).toBe(1);
    await changeUser(h.officer, { role: 'manager', departmentIds: [h.ward.id] });

    const replies = [await h.officer.patch(path, edit, key)];
    for (const who of [h.manager, h.staff, h.engineer]) {
      const body = { programId: id, dueDate: '2025-02-10', userIds: [who.id] };
      const [assignment] = (await h.admin.post('/training-assignments', body)).items;
      replies.push(await attempt(assignment, program, 4, who), (await who.send('PATCH', path, edit)).body);
      expect((await who.get(path)).questions).toHaveLength(4);
      const reads = [path, '/training-programs', '/training-assignments', '/audit-logs', `/history/${id}`];
      for (const read of reads) replies.push((await who.send('GET', read)).body);
    }
    expect(JSON.stringify(replies)).not.toMatch(/correctIndex|answers/);
  });
});

describe('assigning', () => {
  it('covers a department’s active members, skips open duplicates, and is made once when resent', async () => {
    const program = await addProgram();
    await changeUser(await h.invite('leaver', 'Lee Leaver', 'staff', [h.ward.id]), { active: false });
    await assign(program, h.manager);
    const body = { programId: program.id, dueDate: '2025-03-01', departmentId: h.ward.id };
    const key = { 'Idempotency-Key': randomUUID() };

    const first = await h.manager.send('POST', '/training-assignments', body, key);
    expect([first.status, first.body.items.map(({ userId }) => userId)]).toEqual([201, [h.staff.id]]);
    expect(await h.manager.post('/training-assignments', body, key)).toEqual(first.body);
    expect(await h.manager.post('/training-assignments', body)).toEqual({ items: [] });
  });

  it('makes one assignment when two people assign at once', async () => {
    const body = { programId: (await addProgram()).id, dueDate: '2025-03-01', departmentId: h.ward.id };
    await Promise.all([h.manager, h.officer, h.admin].map((who) => who.post('/training-assignments', body)));
    expect(await listed(h.officer)).toHaveLength(2);
  });

  it('keeps managers to their departments, and stores nothing of a refused request', async () => {
    const terms = { programId: (await addProgram()).id, dueDate: '2025-03-01' };
    const statusOf = async (who, extra) =>
      (await who.send('POST', '/training-assignments', { ...terms, ...extra })).status;
    expect(await statusOf(h.manager, { departmentId: h.pharmacy.id })).toBe(403);
    expect(await statusOf(h.manager, { userIds: [h.staff.id, h.engineer.id] })).toBe(403);
    expect(await statusOf(h.staff, { userIds: [h.staff.id] })).toBe(403);
    expect(await statusOf(h.officer, { userIds: [h.staff.id, randomUUID()] })).toBe(422);
    expect(await statusOf(h.officer, { userIds: [h.staff.id], departmentId: h.ward.id })).toBe(422);
    expect(await statusOf(h.officer, {})).toBe(422);
    expect(await listed(h.admin)).toEqual([]);
  });

  it('follows a learner to another department, and is not overdue once they have left', async () => {
    const assignment = await assign(await addProgram(), h.staff, '2025-01-19');
    await changeUser(h.staff, { departmentIds: [h.pharmacy.id] });
    expect(await listed(h.manager)).toEqual([]);
    expect(await listed(h.officer, `overdue=true&departmentId=${h.pharmacy.id}`)).toMatchObject([
      { id: assignment.id, version: 1, departmentId: h.pharmacy.id },
    ]);
    await changeUser(h.staff, { active: false });
    expect((await h.officer.get('/dashboard')).overdueTraining).toBe(0);
  });
});

describe('the quiz', () => {
  it('passes 29 of 50 at a pass mark of 58', async () => {
    const program = await addProgram({ passMark: 58, questions: quiz(50) });
    expect(await attempt(await assign(program), program, 29)).toMatchObject({ status: 'passed', score: 58 });
  });

  it('rounds 35 of 44 down to a fail, which can be retaken until it is passed', async () => {
    const program = await addProgram({ questions: quiz(44) });
    const assignment = await assign(program);
    expect(await attempt(assignment, program, 35)).toMatchObject({
      status: 'failed',
      score: 79,
      expiresAt: null,
    });
    expect(await attempt(assignment, program, 36)).toMatchObject({
      status: 'passed',
      score: 81,
      expiresAt: '2026-01-20',
    });
    await expect(attempt(assignment, program, 0)).rejects.toThrow('alreadyPassed');
  });

  it('dates the pass by when it was taken, in the organisation’s zone', async () => {
    const program = await addProgram({ validityMonths: 1 });
    const { id } = await assign(program);
    h.server.setNow('2025-02-03T12:00:00Z');
    const body = { version: 1, ...answering(program, 5) };
    const taken = { 'Occurred-At': '2025-02-01T02:00:00.000Z' };
    expect(await h.staff.post(`/training-assignments/${id}/attempt`, body, taken)).toMatchObject({
      completedAt: '2025-02-01T02:00:00.000Z',
      expiresAt: '2025-02-28',
    });
  });

  it.each([
    ['title', { title: 'Clean hands' }, 200],
    ['validity, with its questions sent as they were', { validityMonths: 6, questions: quiz(5) }, 200],
    ['pass mark', { passMark: 100 }, 422],
    ['correct answers', { questions: quiz(5).map((one) => ({ ...one, correctIndex: 0 })) }, 422],
  ])('answers an attempt begun before an edit of the %s', async (_, changes, status) => {
    const program = await addProgram();
    const { id } = await assign(program);
    await h.officer.patch(`/training-programs/${program.id}`, { version: 1, ...changes });
    await h.officer.patch(`/training-programs/${program.id}`, { version: 2, title: 'Hand washing' });
    const body = { version: 1, ...answering(program, 5) };
    expect((await h.staff.send('POST', `/training-assignments/${id}/attempt`, body)).status).toBe(status);
  });

  it('does not count an attempt at a changed quiz, by someone else, or with answers missing', async () => {
    const old = await addProgram();
    const assignment = await assign(old);
    const program = await h.officer.patch(`/training-programs/${old.id}`, { version: 1, questions: quiz(6) });
    const path = `/training-assignments/${assignment.id}`;
    const send = async (who, body) =>
      (await who.send('POST', `${path}/attempt`, { version: 1, ...body })).body;

    expect((await send(h.staff, answering(old, 5))).code).toBe('quizChanged');
    expect((await send(h.admin, answering(program, 6))).code).toBe('forbidden');
    expect((await send(h.staff, { programVersion: 2, answers: [1] })).fields).toHaveProperty('answers');
    const stray = await send(h.staff, { programVersion: 2, answers: [1, 1, 2, 1, 1, 1] });
    expect(Object.keys(stray.fields)).toEqual(['answers[2]']);
    expect(await h.staff.get(path)).toEqual(assignment);
  });
});

describe('renewal', () => {
  async function passedUntil20February() {
    const program = await addProgram({ validityMonths: 1 });
    await attempt(await assign(program), program, 5);
    return program;
  }
  const states = async () => (await listed(h.officer)).map(({ status, dueDate }) => [status, dueDate]);

  it('expires a pass the day after its last, and makes one renewal however many runs race', async () => {
    await passedUntil20February();
    h.server.setNow('2025-02-21T04:55:00Z');
    await h.server.runTasks();
    expect(await states()).toEqual([['passed', '2025-02-10']]);

    h.server.setNow('2025-02-21T05:00:00Z');
    await Promise.all([h.server.runTasks(), h.server.runTasks(), h.server.runTasks()]);
    await h.server.runTasks();
    expect(await states()).toEqual([
      ['assigned', '2025-03-23'],
      ['expired', '2025-02-10'],
    ]);
    const { items } = await h.admin.get('/audit-logs?entity=trainingAssignment');
    expect(items.filter(({ userId }) => userId === null).map(({ action }) => action)).toEqual([
      'create',
      'expire',
    ]);
  });

  it('catches up at start-up after months switched off', async () => {
    await passedUntil20February();
    await h.server.restart(() => h.server.setNow('2025-07-01T15:00:00Z'));
    await expect.poll(states).toEqual([
      ['assigned', '2025-07-31'],
      ['expired', '2025-02-10'],
    ]);
  });

  it('makes none beside an open assignment', async () => {
    await assign(await passedUntil20February(), h.staff, '2025-02-15');
    h.server.setNow('2025-03-01T15:00:00Z');
    await h.server.runTasks();
    expect(await states()).toEqual([
      ['assigned', '2025-02-15'],
      ['expired', '2025-02-10'],
    ]);
  });

  it('waits for a deactivated learner to return', async () => {
    await passedUntil20February();
    await changeUser(h.staff, { active: false });
    h.server.setNow('2025-03-01T15:00:00Z');
    await h.server.runTasks();
    expect(await states()).toEqual([['expired', '2025-02-10']]);
    await changeUser(h.staff, { active: true });
    await h.server.runTasks();
    expect((await states())[0]).toEqual(['assigned', '2025-03-31']);
  });
});

it('reports passed, expired passes included, out of due, by department and month', async () => {
  const [short, long] = [await addProgram({ validityMonths: 1 }), await addProgram()];
  await attempt(await assign(short, h.staff, '2025-01-25'), short, 5);
  await attempt(await assign(long, h.staff, '2025-01-31'), long, 1);
  await assign(short, h.manager, '2025-01-31');
  await assign(long, h.manager, '2025-01-09');
  await attempt(await assign(long, h.engineer, '2025-02-01'), long, 5, h.engineer);
  h.server.setNow('2025-03-01T15:00:00Z');
  await h.server.runTasks();

  const path = '/reports/training-completion?from=2025-01-10&to=2025-02-28';
  expect(await h.officer.get(path)).toMatchObject({
    rows: [
      { date: '2025-01-10', department: 'Ward 4', value: 33.3 },
      { date: '2025-02-01', department: '', value: 100 },
    ],
    summary: 50,
  });
  expect((await h.manager.get(`${path}&format=csv`)).toString()).toBe(
    '\ufeffdate,department,completion\r\n2025-01-10,Ward 4,33.3\r\n',
  );
  expect((await h.engineer.send('GET', path)).status).toBe(403);
});

it('lists the same assignments as a device’s own filter, and counts the overdue on the Dashboard', async () => {
  const both = await h.invite('both', 'Bea Both', 'staff', [h.pharmacy.id, h.ward.id]);
  const readers = [h.officer, h.manager, h.staff, h.engineer, both];
  const programs = [await addProgram(), await addProgram({ title: 'Fire safety' })];
  for (const [index, learner] of [...readers, ...readers].entries()) {
    const program = programs[index % 2];
    const assignment = await assign(program, learner, addDays('2025-01-20', (index % 4) - 2));
    if (index % 3 > 0) await attempt(assignment, program, index % 3 === 1 ? 5 : 0, learner);
  }
  const all = await listed(h.admin);
  const filters = fc.record(
    {
      open: fc.boolean(),
      overdue: fc.boolean(),
      status: fc.constantFrom(...ASSIGNMENT_STATUSES),
      userId: fc.constantFrom(h.staff.id, both.id),
      programId: fc.constant(programs[0].id),
      departmentId: fc.constantFrom(h.ward.id, h.pharmacy.id),
    },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...readers),
    filters,
    fc.nat(2),
    async (who, full, size) => {
      const filter = Object.fromEntries(Object.entries(full).reverse().slice(0, size));
      const viewpoint = { actor: (await who.get('/me')).membership, today: '2025-01-20', timeZone };
      const expected = all.filter((one) => assignmentListing.matches(one, filter, viewpoint));
      expect(await listed(who, String(new URLSearchParams(filter as Record<string, string>)))).toEqual(
        expected.sort(compareBy(assignmentListing.order(filter))),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });

  expect(await listed(h.manager, `userId=${both.id}`)).toHaveLength(2);
  expect((await h.officer.get('/dashboard')).overdueTraining).toBe(4);
  for (const who of readers) {
    expect((await who.get('/dashboard')).overdueTraining).toBe((await listed(who, 'overdue=true')).length);
  }
});
