import type { Id } from '@hqms/domain/records';

export type HistoryParams = {
  History: { rootId: Id };
};
