import type { ActionFilter, SourceType } from '@hqms/domain/actions';
import type { Id } from '@hqms/domain/records';

export type ActionParams = {
  Action: { id: Id };
  /** `id` edits an action. The other two raise one. */
  ActionEditor: { id?: Id; sourceType?: SourceType; sourceId?: Id };
  ActionList: { filter?: ActionFilter } | undefined;
};
