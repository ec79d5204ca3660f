import type { CorrectiveAction } from '../actions';
import type { Attachment } from '../attachments';
import type { Audit, AuditItem } from '../audits';
import type { Complaint } from '../complaints';
import type { Acknowledgement, ControlledDocument, DocumentVersion } from '../documents';
import type { Equipment, MaintenanceSchedule, WorkOrder } from '../maintenance';
import type { Department, Organisation, User } from '../people';
import type { Checklist, Standard } from '../standards';
import type { TrainingAssignment, TrainingProgram } from '../training';

/** Each kind of record, by the name that the log and a device's queue know it by. */
export interface Entities {
  organisation: Organisation;
  department: Department;
  user: User;
  standard: Standard;
  checklist: Checklist;
  audit: Audit;
  auditItem: AuditItem;
  correctiveAction: CorrectiveAction;
  attachment: Attachment;
  document: ControlledDocument;
  documentVersion: DocumentVersion;
  acknowledgement: Acknowledgement;
  trainingProgram: TrainingProgram;
  trainingAssignment: TrainingAssignment;
  complaint: Complaint;
  equipment: Equipment;
  maintenanceSchedule: MaintenanceSchedule;
  workOrder: WorkOrder;
}

export type Entity = keyof Entities;

export const ENTITY_PATHS: Record<Entity, string> = {
  organisation: '/organisation',
  department: '/departments',
  user: '/users',
  standard: '/standards',
  checklist: '/checklists',
  audit: '/audits',
  auditItem: '/audit-items',
  correctiveAction: '/corrective-actions',
  attachment: '/attachments',
  document: '/documents',
  documentVersion: '/document-versions',
  acknowledgement: '/acknowledgements',
  trainingProgram: '/training-programs',
  trainingAssignment: '/training-assignments',
  complaint: '/complaints',
  equipment: '/equipment',
  maintenanceSchedule: '/maintenance-schedules',
  workOrder: '/work-orders',
};

export const ENTITIES = Object.keys(ENTITY_PATHS) as Entity[];
