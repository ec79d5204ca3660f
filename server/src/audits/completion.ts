import { completeAudit, completionSchema, mayRunAudits, reopenAudit } from '@hqms/domain/audits';
import { field } from '@hqms/domain/validation';
import { actionsOfAudit } from '../actions/table';
import { changeRoute } from '../records/resource';
import type { Route } from '../records/route';
import { withQuestions } from './plans';
import { dropOutcome, storeOutcome } from './previous';
import { audits } from './resource';
import { itemsOf } from './tables';

export const completionRoutes: Route[] = [
  changeRoute(audits, {
    verb: 'complete',
    summary: 'Freeze the answers and work out the score.',
    body: completionSchema,
    allowed: mayRunAudits,
    apply: async (write, audit, body, save) => {
      const { db } = write;
      const items = await itemsOf(db, audit.id);
      const completed = completeAudit(
        await withQuestions(db, audit),
        body,
        items,
        await actionsOfAudit(db, audit.id),
        write,
      );
      write.notBefore(completed.completedAt ?? write.at);
      await storeOutcome(db, completed, items);
      return save(completed);
    },
  }),
  changeRoute(audits, {
    verb: 'reopen',
    summary: 'Take a completed audit back into progress, clearing its score.',
    body: field.versionAndReason,
    allowed: mayRunAudits,
    apply: async ({ db }, audit, _body, save) => {
      const reopened = reopenAudit(audit);
      await dropOutcome(db, audit.id);
      return save(reopened);
    },
  }),
];
