import type { CorrectiveAction } from '@hqms/domain/actions';
import type { Id } from '@hqms/domain/records';

export type ActionParams = {
  Action: { id: Id };
  ActionEditor: { id?: Id; sourceType?: CorrectiveAction['sourceType']; sourceId?: Id };
};
