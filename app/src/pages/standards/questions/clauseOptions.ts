import type { Id } from '@hqms/domain/records';
import type { Clause } from '@hqms/domain/standards';
import type { Option } from '../../../components';

export const clauseOptions = (clauses: readonly Clause[]): Option<Id>[] =>
  clauses.map(({ id, ref, text }) =>
    ref ? { value: id, label: ref, caption: text } : { value: id, label: text },
  );
