import type { CorrectiveAction } from '@hqms/domain/actions';
import type { Attachment } from '@hqms/domain/attachments';
import type { Audit, AuditItem } from '@hqms/domain/audits';
import type { Instant } from '@hqms/domain/calendar';
import type { Complaint } from '@hqms/domain/complaints';
import type { Acknowledgement, ControlledDocument, DocumentVersion } from '@hqms/domain/documents';
import type { LogEntry } from '@hqms/domain/history';
import type { Equipment, MaintenanceSchedule, WorkOrder } from '@hqms/domain/maintenance';
import type { Department, Organisation, User } from '@hqms/domain/people';
import type { Id } from '@hqms/domain/records';
import type { Checklist, Standard } from '@hqms/domain/standards';
import type { TrainingAssignment, TrainingProgram } from '@hqms/domain/training';
import type { Generated } from 'kysely';

type Column<Value> = Value extends boolean ? number : Value extends object ? string : Value;

/** A record as both engines store it: flags as 0 or 1, and lists and objects as JSON text. */
export type Row<T> = { [Field in keyof T]-?: Column<Exclude<T[Field], undefined>> } & { search: string };

export interface Schema {
  settings: { name: string; value: string };
  organisations: Row<Organisation>;
  departments: Row<Department>;
  users: Row<User>;
  accounts: {
    id: Id;
    identity: string;
    displayName: string;
    passwordHash: string | null;
    codeHash: string | null;
    codeExpiresAt: Instant | null;
  };
  setupCodes: { codeHash: string };
  sessions: { id: Id; accountId: Id; currentPair: string; startedAt: Instant; usedAt: Instant };
  tokenPairs: {
    accessHash: string;
    refreshHash: string;
    sessionId: Id;
    parent: string | null;
    expiresAt: Instant;
  };
  signInAttempts: { identityHash: string; attempts: number; lastAt: Instant };
  idempotencyKeys: { userId: Id; key: Id; requestHash: string; receipt: string };
  auditLogs: Omit<Row<LogEntry>, 'search'> & { seq: Generated<number> };
  standards: Row<Standard>;
  checklists: Row<Checklist>;
  /** Lists of questions, named by their SHA-256 and never changed, so that a programme's audits share one. */
  auditPlans: { id: string; questions: string };
  audits: Row<Audit> & { planId: string };
  auditItems: Row<AuditItem>;
  /** What a later audit needs of a completed one, without reading its items. */
  auditOutcomes: {
    auditId: Id;
    departmentId: Id;
    standardId: Id;
    planId: string;
    completedAt: Instant;
    score: number | null;
    sections: string;
    failedQuestionIds: string;
  };
  correctiveActions: Row<CorrectiveAction>;
  attachments: Row<Attachment> & { sha256: string };
  documents: Row<ControlledDocument>;
  documentVersions: Row<DocumentVersion>;
  acknowledgements: Row<Acknowledgement>;
  trainingPrograms: Row<TrainingProgram>;
  trainingAssignments: Row<TrainingAssignment>;
  complaints: Row<Complaint>;
  /** The last reference given out in each year. */
  complaintCounters: { year: number; last: number };
  equipment: Row<Equipment> & { tagKey: string };
  maintenanceSchedules: Row<MaintenanceSchedule>;
  workOrders: Row<WorkOrder>;
}
