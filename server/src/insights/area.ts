import { mayListAudits } from '@hqms/domain/audits';
import { refuseField, requireAllowed } from '@hqms/domain/errors';
import {
  answerFilterSchema,
  clauseFilterSchema,
  insightFilterSchema,
  type InsightFilter,
} from '@hqms/domain/insights';
import { oversees } from '@hqms/domain/records';
import type { AnyObjectSchema } from 'yup';
import type { Job } from '../records/jobs';
import { PAGE_FIELDS } from '../records/lists';
import { readRoute, type Area, type Route } from '../records/route';
import { answersJob } from './answers';
import { clausesJob } from './clauses';
import { findingsJob } from './findings';
import type { Scope } from './scope';
import { scoresJob } from './scores';

function insightRoute<Filter extends InsightFilter>(
  name: string,
  summary: string,
  query: AnyObjectSchema,
  job: Job<Scope<Filter>, unknown>,
): Route {
  return readRoute({
    path: `/insights/${name}`,
    summary,
    allowed: mayListAudits,
    query,
    read: ({ services, actor, timeZone }, input) => {
      const filter = input.query as Filter;
      requireAllowed(filter.departmentId === undefined || oversees(actor, filter.departmentId));
      if (filter.from && filter.to && filter.to < filter.from) refuseField('to', 'endBeforeStart');
      return services.jobs.run(job, { actor, timeZone, filter });
    },
  });
}

export const insightsArea: Area = {
  routes: [
    insightRoute('scores', 'Mean audit scores by month and by department.', insightFilterSchema, scoresJob),
    insightRoute(
      'findings',
      'The most-failed questions, and repeat findings.',
      insightFilterSchema,
      findingsJob,
    ),
    insightRoute('clauses', 'Compliance with each clause of a standard.', clauseFilterSchema, clausesJob),
    insightRoute(
      'answers',
      'The scored answers behind a figure, newest first.',
      answerFilterSchema.shape(PAGE_FIELDS),
      answersJob,
    ),
  ],
  jobs: [scoresJob, findingsJob, clausesJob, answersJob],
};
