import type {
  AnswerFilter,
  AnswerRecord,
  ClauseCompliance,
  ClauseFilter,
  FindingInsights,
  InsightFilter,
  ScoreInsights,
} from '@hqms/domain/insights';
import { useGet, type ListRead, type Read } from './core';
import { usePages } from './pages';

export const useScoreInsights = (filter: InsightFilter): Read<ScoreInsights> =>
  useGet('/insights/scores', filter);

export const useFindingInsights = (filter: InsightFilter): Read<FindingInsights> =>
  useGet('/insights/findings', filter);

export const useClauseCompliance = (filter: ClauseFilter): Read<{ clauses: ClauseCompliance[] }> =>
  useGet('/insights/clauses', filter);

export const useAnswerRecords = (filter: AnswerFilter): ListRead<AnswerRecord> =>
  usePages<AnswerRecord>('/insights/answers', filter);
