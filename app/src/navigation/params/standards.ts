import type { Id } from '@hqms/domain/records';

export type StandardParams = {
  Standards: undefined;
  Standard: { id: Id };
  Checklist: { id: Id };
};
