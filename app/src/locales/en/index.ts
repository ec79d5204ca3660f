import { errorMessages as errors } from '@hqms/domain/errors';
import { actions } from './actions';
import { audits } from './audits';
import { common } from './common';
import { complaints } from './complaints';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { history } from './history';
import { insights } from './insights';
import { maintenance } from './maintenance';
import { people } from './people';
import { planning } from './planning';
import { reports } from './reports';
import { round } from './round';
import { standards } from './standards';
import { sync } from './sync';
import { training } from './training';

export const en = {
  errors,
  common,
  people,
  sync,
  standards,
  planning,
  audits,
  round,
  actions,
  dashboard,
  insights,
  history,
  documents,
  training,
  complaints,
  maintenance,
  reports,
};
