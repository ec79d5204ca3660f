import { v4 as newId } from 'uuid';
import { raiseAction } from '../src/actions';
import { findingAsSource, planAudit, startAudit, type Result } from '../src/audits';
import { refusalOf } from '../src/errors';
import type { Membership, Occasion, Role } from '../src/records';
import { createStandard } from '../src/standards';

export const NOW = '2026-03-10T09:00:00.000Z';
export const ward = newId();
export const pharmacy = newId();

const orgId = newId();
const member = (role: Role, departmentIds: string[] = []): Membership => ({
  userId: newId(),
  orgId,
  role,
  departmentIds,
});

export const cast = {
  admin: member('admin'),
  officer: member('qualityOfficer'),
  manager: member('manager', [ward]),
  otherManager: member('manager', [pharmacy]),
  nurse: member('staff', [ward]),
  porter: member('staff', [ward]),
  engineer: member('engineer'),
};

export const by = (actor: Membership, changes: Partial<Occasion> = {}): Occasion => ({
  actor,
  orgId,
  at: NOW,
  now: NOW,
  today: '2026-03-10',
  timeZone: 'UTC',
  weekend: [0, 6],
  newId,
  ...changes,
});

/** The code with which a rule refuses, or null. */
export const refusal = (rule: () => unknown) => refusalOf(rule)?.code ?? null;

export const standard = createStandard(
  { code: 'MED-1', title: 'Medicines', clauses: [{ ref: '1.1', text: 'Medicines are locked away' }] },
  by(cast.admin),
);

export const plan = {
  title: 'Medicines storage',
  standardId: standard.id,
  departmentId: ward,
  leadAuditorId: cast.officer.userId,
  scheduledDate: '2026-03-10',
};

export function planned(size: number) {
  const questions = Array.from({ length: size }, (_, index) => ({ question: `Question ${index + 1}` }));
  return planAudit({ ...plan, questions }, { standard }, by(cast.officer));
}

/** An audit in progress with these answers, and the nurse's action on each finding. */
export function round(results: Result[]) {
  const started = startAudit(planned(results.length), {}, by(cast.officer));
  const items = started.items.map((item, index) => ({ ...item, result: results[index]! }));
  const actions = items
    .filter((item) => item.result === 'nonCompliant')
    .map((item) =>
      raiseAction(
        {
          sourceType: 'auditItem',
          sourceId: item.id,
          ownerId: cast.nurse.userId,
          description: 'Fit a lock',
          dueDate: '2026-03-10',
        },
        findingAsSource(item, started.audit),
        by(cast.officer),
      ),
    );
  return { audit: started.audit, items, actions };
}
