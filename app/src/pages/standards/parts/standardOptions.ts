import type { Id } from '@hqms/domain/records';
import type { Standard } from '@hqms/domain/standards';
import type { Option } from '../../../components';

export const standardName = ({ code, title }: Pick<Standard, 'code' | 'title'>): string =>
  code === title ? code : `${code} · ${title}`;

export const standardOptions = (standards: readonly Standard[]): Option<Id>[] =>
  standards.map((standard) => ({ value: standard.id, label: standardName(standard) }));
