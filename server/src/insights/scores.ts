import { localDay } from '@hqms/domain/calendar';
import { scoreInsights, type ScoreInsights } from '@hqms/domain/insights';
import type { Job } from '../records/jobs';
import { finishedAudits, type Scope } from './scope';

export const scoresJob: Job<Scope, ScoreInsights> = {
  name: 'scoreInsights',
  async run(scope, { db }) {
    const audits = await db
      .selectFrom('audits')
      .select(['departmentId', 'score', 'completedAt'])
      .where(finishedAudits(scope))
      .$narrowType<{ completedAt: string }>()
      .execute();
    return scoreInsights(
      audits.map((audit) => ({ ...audit, day: localDay(audit.completedAt, scope.timeZone) })),
    );
  },
};
