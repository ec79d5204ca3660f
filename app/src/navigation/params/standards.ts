import type { Id } from '@hqms/domain/records';
import type { ImportKind } from '@hqms/domain/standards';

export type StandardParams = {
  Standards: { view?: 'checklists' | 'standards' } | undefined;
  Standard: { id: Id };
  Checklist: { id: Id };
  StandardEditor: { id?: Id } | undefined;
  /** Without `id` it makes a new checklist, starting from whichever source is named. */
  ChecklistEditor: { id?: Id; copyOf?: Id; auditId?: Id; standardId?: Id } | undefined;
  Import: { kind: ImportKind };
};
