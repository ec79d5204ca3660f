import type { Id, Membership, Stored } from '@hqms/domain/records';
import type { Reading } from './context';
import type { Table } from './table';
import type { Write } from './write';

/** A kind of record that holds photos. A photo has its record's permissions. */
export interface PhotoOwner<T extends Stored> {
  table: Table<T>;
  mayChange(actor: Membership, record: T): boolean;
  /** Refuses unless the record takes changes to its photos now. */
  beforeChange(write: Write, record: T): Promise<void> | void;
  /** Lets in a reader whom the table's own rule does not. */
  alsoReadable?(reading: Reading, id: Id): Promise<boolean>;
}
