import { after, at, by, listOf, on, unique, withBody, type Cases, type Maker } from '../case';
import { ADMIN, OVERSEERS, QUALITY, WARD_OVERSEERS, type Cast } from '../cast';

const REASON = { reason: 'The ward has moved' };

const newStandard = () => ({
  code: unique('STD'),
  title: 'Hand hygiene',
  clauses: [{ ref: '1.1', text: 'Hands are cleaned.' }],
});
const questions = (h: Cast) => [{ question: 'Locked?', clauseId: h.standard.clauses[0].id }];
const newChecklist = (h: Cast) => ({ title: 'Round', standardId: h.standard.id, questions: questions(h) });

const standard: Maker = (h) => h.admin.post('/standards', newStandard());
const checklist: Maker = (h) => h.officer.post('/checklists', newChecklist(h));

const newProgramme = async (h: Cast) => ({
  checklistId: (await h.officer.post('/checklists', newChecklist(h))).id,
  departments: [{ departmentId: h.ward.id, leadAuditorId: h.officer.id, firstDate: h.today() }],
  everyMonths: 1,
  count: 2,
});
const series: Maker = async (h) =>
  (await h.officer.post('/audit-programmes', await newProgramme(h))).audits[0];

const editedChecklist: Maker = async (h) => {
  const programme = await newProgramme(h);
  await h.officer.post('/audit-programmes', programme);
  return h.officer.patch(`/checklists/${programme.checklistId}`, {
    version: 1,
    questions: [{ question: 'Labelled?' }],
  });
};

const planned: Maker = (h) => h.planAudit(1);
const started: Maker = (h) => h.startAudit(1);
export const item: Maker = async (h) => (await h.startAudit(1)).items[0];
const answered: Maker = (h) => h.answeredAudit(['compliant']);
const completed = after(answered, 'officer', '/audits', 'complete');
const closed = after(completed, 'officer', '/audits', 'close');

export const auditCases: Cases = {
  ...listOf('/standards', OVERSEERS),
  'GET /standards/:id': by(OVERSEERS, at(standard)),
  'GET /standards/:id/export.csv': by(OVERSEERS, at(standard)),
  'POST /standards': by(ADMIN, withBody(newStandard)),
  'PATCH /standards/:id': by(ADMIN, on(standard, { clauses: [{ ref: '1.2', text: 'Gloves are worn.' }] })),

  ...listOf('/checklists', OVERSEERS),
  'GET /checklists/:id': by(OVERSEERS, at(checklist)),
  'GET /checklists/:id/export.csv': by(OVERSEERS, at(checklist)),
  'POST /checklists': by(QUALITY, withBody(newChecklist)),
  'PATCH /checklists/:id': by(QUALITY, on(checklist, { questions: [{ question: 'Labelled?' }] })),
  'POST /imports/preview': by(QUALITY, () => ({ body: {}, file: 'Ref,Question\n1.1,Is it locked?' })),

  'POST /audit-programmes': by(QUALITY, withBody(newProgramme)),
  'POST /audits/:id/edit-series': by(
    QUALITY,
    on(series, (h) => ({ leadAuditorId: h.admin.id })),
  ),
  'POST /audits/:id/cancel-series': by(QUALITY, on(series, REASON)),
  'GET /checklists/:id/planned': by(QUALITY, at(editedChecklist)),
  'POST /checklists/:id/update-planned': by(QUALITY, on(editedChecklist)),

  ...listOf('/audits', OVERSEERS),
  'GET /audits/:id': by(WARD_OVERSEERS, at(started)),
  'POST /audits': by(
    QUALITY,
    withBody((h) => ({
      ...newChecklist(h),
      departmentId: h.ward.id,
      leadAuditorId: h.officer.id,
      scheduledDate: h.today(),
    })),
  ),
  'PATCH /audits/:id': by(QUALITY, on(planned, { title: 'Second round' })),
  'POST /audits/:id/cancel': by(QUALITY, on(planned, REASON)),
  'POST /audits/:id/start': [by(QUALITY, on(planned)), by(QUALITY, on(started), 'already in progress')],
  'POST /audits/:id/complete': by(QUALITY, on(answered)),
  'POST /audits/:id/reopen': by(QUALITY, on(completed, REASON)),
  'POST /audits/:id/close': by(QUALITY, on(completed)),
  'GET /audits/:id/report.pdf': by(WARD_OVERSEERS, at(completed)),
  'GET /audits/:id/findings.csv': by(WARD_OVERSEERS, at(completed)),
  'GET /audits/:id/seal': by(WARD_OVERSEERS, at(closed)),
  'GET /audits/:id/history': by(WARD_OVERSEERS, at(completed)),

  ...listOf('/audit-items', OVERSEERS),
  'GET /audit-items/:id': by(WARD_OVERSEERS, at(item)),
  'POST /audit-items': by(
    QUALITY,
    withBody(async (h, owner) => ({ auditId: (await started(h, owner)).id, question: 'Door ajar' })),
  ),
  'PATCH /audit-items/:id': by(QUALITY, on(item, { result: 'nonCompliant' })),
};
