import {
  auditEditSchema,
  cancelAudit,
  editAudit,
  mayRunAudits,
  newAuditSchema,
  planAudit,
  requireAuditor,
  type Audit,
} from '@hqms/domain/audits';
import { changedFields } from '@hqms/domain/records';
import { field } from '@hqms/domain/validation';
import type { Db } from '../db/open';
import { namedDepartment } from '../people/departments';
import { namedPerson } from '../people/users';
import { changeRoute, createRoute } from '../records/resource';
import type { Route } from '../records/route';
import { insertAudits, planSources, updatePlanned, withQuestions } from './plans';
import { audits } from './resource';

async function checkNames(db: Db, { departmentId, leadAuditorId }: Partial<Audit>): Promise<void> {
  if (departmentId) await namedDepartment(db, departmentId);
  if (leadAuditorId) requireAuditor(await namedPerson(db, leadAuditorId, 'leadAuditorId'), 'leadAuditorId');
}

export const planRoutes: Route[] = [
  createRoute(audits, {
    summary: 'Plan an audit, from questions or from a checklist.',
    body: newAuditSchema,
    allowed: mayRunAudits,
    create: async (write, body) => {
      const audit = planAudit(body, await planSources(write.db, body.standardId, body.checklistId), write);
      await checkNames(write.db, audit);
      await insertAudits(write, [audit], audit.questions);
      return audit;
    },
  }),
  changeRoute(audits, {
    summary: 'Edit a planned audit. Once started, only its title and lead auditor change.',
    body: auditEditSchema,
    allowed: mayRunAudits,
    apply: async (write, audit, body) => {
      const { db } = write;
      const planned = await withQuestions(db, audit);
      const next = editAudit(
        planned,
        body,
        await planSources(db, body.standardId ?? audit.standardId, body.checklistId),
        write,
      );
      await checkNames(db, changedFields(planned, next));
      return updatePlanned(write, planned, next);
    },
  }),
  changeRoute(audits, {
    verb: 'cancel',
    summary: 'Cancel an audit for good. Actions already raised stay live.',
    body: field.versionAndReason,
    allowed: mayRunAudits,
    apply: (_write, audit, { reason }, save) => save(cancelAudit(audit, reason)),
  }),
];
