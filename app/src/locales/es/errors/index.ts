import type { ErrorCode } from '@hqms/domain/errors';
import { actions } from './actions';
import { attachments } from './attachments';
import { audits } from './audits';
import { complaints } from './complaints';
import { documents } from './documents';
import { general } from './general';
import { maintenance } from './maintenance';
import { people } from './people';
import { planning } from './planning';
import { reports } from './reports';
import { standards } from './standards';
import { training } from './training';

export const errors: Record<ErrorCode, string> = {
  ...actions,
  ...attachments,
  ...audits,
  ...complaints,
  ...documents,
  ...general,
  ...maintenance,
  ...people,
  ...planning,
  ...reports,
  ...standards,
  ...training,
};
