export type InsightParams = Record<never, never>;
