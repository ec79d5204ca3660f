import type { AnswerFilter, ClauseFilter } from '@hqms/domain/insights';

export type ClauseGroup = 'all' | 'failing' | 'never';

export type InsightParams = {
  InsightAnswers: AnswerFilter;
  InsightClauses: ClauseFilter & { group?: ClauseGroup };
};
