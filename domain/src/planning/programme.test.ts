import fc from 'fast-check';
import { v4 as newId } from 'uuid';
import { describe, expect, it } from 'vitest';
import type { Audit } from '../audits';
import { addDays } from '../calendar';
import { refusalOf } from '../errors';
import type { Department, Person } from '../people';
import { newRecord, type Occasion } from '../records';
import { monthsFrom, programmeGrid } from './grid';
import { planProgramme } from './programme';
import type { NewProgramme } from './schemas';
import { cancelSeries, editSeries } from './series';

const NOW = '2025-01-10T09:00:00.000Z';
const occasion: Occasion = {
  orgId: 'org',
  at: NOW,
  now: NOW,
  today: '2025-01-10',
  timeZone: 'UTC',
  weekend: [0, 6],
  newId,
  actor: { userId: 'quinn', orgId: 'org', role: 'qualityOfficer', departmentIds: [] },
};
const departments: Department[] = ['east', 'west', 'north', 'shut'].map((name) => ({
  ...newRecord(name, occasion),
  name,
  active: name !== 'shut',
}));
const people: Person[] = [
  {
    ...newRecord('quinn', occasion),
    displayName: 'Quinn',
    role: 'qualityOfficer',
    departmentIds: [],
    active: true,
  },
  { ...newRecord('sam', occasion), displayName: 'Sam', role: 'staff', departmentIds: [], active: true },
];
const visit = (departmentId: string, firstDate = '2025-01-31', leadAuditorId = 'quinn') => ({
  departmentId,
  leadAuditorId,
  firstDate,
});

function plan(input: Partial<NewProgramme> = {}, length = 2) {
  const standard = { ...newRecord('standard', occasion), code: 'HH', title: 'Hygiene', clauses: [] };
  const questions = Array.from({ length }, (_, index) => ({
    id: `q${index}`,
    question: `Question ${index}`,
    section: null,
    guidance: null,
    clauseId: null,
  }));
  const checklist = {
    ...newRecord('list', occasion),
    title: 'Hand hygiene',
    standardId: standard.id,
    questions,
    archived: false,
  };
  return planProgramme(
    {
      checklistId: checklist.id,
      departments: [visit('east'), visit('west')],
      everyMonths: 1,
      count: 4,
      ...input,
    },
    {
      standard,
      checklist,
      department: (id) => departments.find((one) => one.id === id),
      person: (id) => people.find((one) => one.id === id),
    },
    occasion,
  );
}

const problems = (rule: () => unknown) =>
  Object.entries(refusalOf(rule)?.problems ?? {}).map(([path, { code }]) => `${path}: ${code}`);
const datesOf = (audits: Audit[]) => audits.map((audit) => audit.scheduledDate);

describe('planning a programme', () => {
  it('gives each department its series, with the checklist’s title and question ids', () => {
    const { id, audits } = plan({ count: 3 });
    expect(datesOf(audits.filter((audit) => audit.departmentId === 'west'))).toEqual([
      '2025-01-31',
      '2025-02-28',
      '2025-03-31',
    ]);
    expect(audits).toHaveLength(6);
    for (const audit of audits) {
      expect(audit).toMatchObject({
        programmeId: id,
        title: 'Hand hygiene',
        status: 'planned',
        questions: [{ id: 'q0' }, { id: 'q1' }],
      });
    }
  });

  it('names the row that cannot be planned', () => {
    const withSecond = (row: ReturnType<typeof visit>) =>
      problems(() => plan({ departments: [visit('east'), row] }));
    expect(withSecond(visit('east'))).toEqual(['departments[1].departmentId: repeated']);
    expect(withSecond(visit('shut'))).toEqual(['departments[1].departmentId: inactiveDepartment']);
    expect(withSecond(visit('west', '2025-02-01', 'sam'))).toEqual([
      'departments[1].leadAuditorId: notAnAuditor',
    ]);
    expect(withSecond(visit('west', '2999-11-01'))).toEqual(['count: tooFarAhead']);
  });

  it('stops exactly at the limits', () => {
    expect(plan({ count: 1000 }, 100).audits).toHaveLength(2000);
    expect(problems(() => plan({ count: 1001 }))).toEqual(['count: tooManyAudits']);
    expect(problems(() => plan({ count: 1000 }, 101))).toEqual(['count: tooManyPlannedQuestions']);
    expect(problems(() => plan({}, 0))).toEqual(['checklistId: checklistEmpty']);
  });
});

describe('the rest of a series', () => {
  it('leaves out earlier audits, started ones, other departments and other programmes', () => {
    const audits: Audit[] = [...plan().audits, ...plan().audits];
    audits[2] = { ...audits[2]!, status: 'inProgress' };
    const cancelled = cancelSeries(audits[1]!, audits, ' Ward closed ');
    expect(cancelled.map((audit) => audit.id)).toEqual([audits[1]!.id, audits[3]!.id]);
    expect(cancelled.map((audit) => audit.cancelReason)).toEqual(['Ward closed', 'Ward closed']);
  });

  it('keeps its rhythm and its gaps when it moves', () => {
    const audits: Audit[] = plan({ everyMonths: 3 }).audits;
    audits[2] = { ...audits[2]!, status: 'cancelled' };
    expect(datesOf(editSeries(audits[0]!, audits, { scheduledDate: '2025-02-14' }, []))).toEqual([
      '2025-02-14',
      '2025-05-14',
      '2025-11-14',
    ]);
  });

  it('keeps its dates when only the lead auditor changes', () => {
    const { audits } = plan();
    const next = editSeries(audits[0]!, audits, { leadAuditorId: 'other', workingDays: true }, [0, 6]);
    expect(datesOf(next)).toEqual(datesOf(audits.slice(0, 4)));
    expect(next.every((audit) => audit.leadAuditorId === 'other')).toBe(true);
  });

  it('stays in order, with no two on one day, wherever single audits were moved before', () => {
    const anyDay = fc.integer({ min: 0, max: 200 }).map((days) => addDays('2025-01-01', days));
    fc.assert(
      fc.property(fc.array(anyDay, { minLength: 1, maxLength: 8 }), anyDay, (days, scheduledDate) => {
        const audits = plan({ departments: [visit('east')], count: days.length }).audits.map(
          (audit, index) => ({ ...audit, scheduledDate: days[index]! }),
        );
        const moved = datesOf(editSeries(audits[0]!, audits, { scheduledDate, workingDays: true }, [0, 6]));
        expect(moved[0]).toBe(scheduledDate);
        expect(moved).toEqual([...new Set(moved)].sort());
        expect(moved).toHaveLength(days.filter((day) => day >= days[0]!).length);
      }),
      { seed: 7 },
    );
  });
});

describe('the programme grid', () => {
  it('shows what most needs attention, and counts late audits and uncovered departments', () => {
    const [base] = plan().audits;
    const at = (
      departmentId: string,
      scheduledDate: string,
      status: Audit['status'],
      score: number | null = null,
    ) => ({ ...base!, id: newId(), departmentId, scheduledDate, status, score });
    const grid = programmeGrid(
      departments,
      monthsFrom('2024-12-31', 3),
      [
        at('east', '2024-12-02', 'closed', 80),
        at('east', '2024-12-09', 'completed', 85.5),
        at('east', '2024-12-16', 'completed'),
        at('east', '2025-01-09', 'planned'),
        at('east', '2025-01-08', 'inProgress'),
        at('west', '2025-01-10', 'planned'),
        at('north', '2025-02-03', 'cancelled'),
        at('north', '2025-03-03', 'planned'),
      ],
      '2025-01-10',
    );
    expect(grid.rows.map((row) => row.cells.map((cell) => cell.state))).toEqual([
      ['done', 'late', 'empty'],
      ['empty', 'planned', 'empty'],
      ['empty', 'empty', 'empty'],
    ]);
    expect(grid.rows[0]!.cells[0]!.score).toBe(82.8);
    expect(grid).toMatchObject({ audits: 6, late: 1, uncovered: 1 });
  });
});
