import type { Page } from '../records';
import type { LogEntry } from './log';

export interface HistoryEntry extends LogEntry {
  /** What people call the record: an item's question, an action's description, a title, a version's number. */
  subject: string | null;
}

/** The changes to one record and to its parts, newest first. */
export interface HistoryPage extends Page<HistoryEntry> {
  /** What people call that record. */
  subject: string | null;
}
