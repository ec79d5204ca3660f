import { closeAudit, mayRunAudits } from '@hqms/domain/audits';
import { field } from '@hqms/domain/validation';
import { actionsOfAudit } from '../actions/table';
import { changeRoute } from '../records/resource';
import { audits } from './resource';

export const closeRoute = changeRoute(audits, {
  verb: 'close',
  summary: 'Close an audit whose actions are all verified. It never changes again.',
  body: field.versionOnly,
  allowed: mayRunAudits,
  apply: async (write, audit, _body, save) => {
    write.notBefore(write.now);
    return save(closeAudit(audit, await actionsOfAudit(write.db, audit.id), write));
  },
});
