import { v4 as newId } from 'uuid';
import { describe, expect, it } from 'vitest';
import { refusalOf } from '../errors';
import type { Occasion } from '../records';
import { createChecklist, editChecklist } from './checklist';
import { createStandard, editStandard } from './standard';

const now = '2026-03-10T09:00:00.000Z';
const actor = { userId: newId(), orgId: newId(), role: 'admin' as const, departmentIds: [] };
const occasion: Occasion = {
  actor,
  orgId: actor.orgId,
  at: now,
  now,
  today: '2026-03-10',
  timeZone: 'UTC',
  weekend: [],
  newId,
};

const clauses = [
  { ref: '1', text: 'Sinks are clear' },
  { ref: '1', text: 'Sinks are clear' },
  { ref: '', text: 'Bins shut' },
];
const standard = createStandard({ code: ' IPC ', title: 'Infection control', clauses }, occasion);
const ids = standard.clauses.map(({ id }) => id);

describe('a standard', () => {
  it('keeps the ids of clauses that are sent again word for word', () => {
    const edited = editStandard(standard, { clauses: [{ ref: '0', text: 'New' }, ...clauses] }, occasion);
    expect(edited.clauses.slice(1).map(({ id }) => id)).toEqual(ids);
    expect(edited.code).toBe('IPC');
  });

  it('refuses one id for two clauses', () => {
    const twins = clauses.map((clause) => ({ ...clause, id: ids[0] }));
    expect(refusalOf(() => editStandard(standard, { clauses: twins }, occasion))?.problems).toHaveProperty([
      'clauses[1].id',
    ]);
  });
});

describe('a checklist', () => {
  const questions = [{ question: 'Bins shut', clauseId: ids[2] }];
  const checklist = createChecklist(
    { title: 'Ward round', standardId: standard.id, questions },
    standard,
    occasion,
  );

  it('takes the id of a clause that it asks word for word', () => {
    expect(checklist.questions[0]?.id).toBe(ids[2]);
  });

  it('can still be edited after its clause is removed', () => {
    const emptied = editStandard(standard, { clauses: [] }, occasion);
    const edit = { title: 'Night round', questions: checklist.questions };
    expect(editChecklist(checklist, edit, emptied, occasion)).toEqual({ ...checklist, title: 'Night round' });
  });

  it('loses its links, and refuses to keep them, when it moves to another standard', () => {
    const other = createStandard({ code: 'MED', title: 'Medicines' }, occasion);
    expect(editChecklist(checklist, {}, other, occasion).questions).toMatchObject([
      { id: ids[2], clauseId: null },
    ]);
    expect(
      refusalOf(() => editChecklist(checklist, { questions }, other, occasion))?.problems,
    ).toHaveProperty(['questions[0].clauseId']);
  });
});
