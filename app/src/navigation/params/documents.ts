import type { Id } from '@hqms/domain/records';

export type DocumentParams = {
  Documents: undefined;
  Document: { id: Id };
};
