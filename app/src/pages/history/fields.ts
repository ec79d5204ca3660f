type FieldKind =
  | 'text'
  | 'choice'
  | 'day'
  | 'instant'
  | 'weekday'
  | 'score'
  | 'person'
  | 'department'
  /** A list of questions or clauses. */
  | 'lines'
  /** Only the fact of the change is told. */
  | 'unshown';

/** The fields that people set or read, and how each is written. The rest is the server's bookkeeping. */
export const FIELDS = {
  title: 'text',
  name: 'text',
  displayName: 'text',
  identitySubject: 'text',
  code: 'text',
  assetTag: 'text',
  question: 'text',
  task: 'text',
  description: 'text',
  status: 'choice',
  result: 'choice',
  grade: 'choice',
  note: 'text',
  score: 'score',
  conclusion: 'text',
  standardCode: 'text',
  departmentId: 'department',
  departmentIds: 'department',
  leadAuditorId: 'person',
  ownerId: 'person',
  assigneeId: 'person',
  userId: 'person',
  scheduledDate: 'day',
  dueDate: 'day',
  rootCause: 'text',
  evidenceNote: 'text',
  questions: 'lines',
  clauses: 'lines',
  role: 'choice',
  active: 'choice',
  archived: 'choice',
  timeZone: 'text',
  weekend: 'weekday',
  channel: 'choice',
  complainantType: 'choice',
  category: 'text',
  severity: 'choice',
  receivedAt: 'instant',
  responseDue: 'day',
  patientRef: 'unshown',
  resolution: 'text',
  location: 'text',
  criticality: 'choice',
  commissionedAt: 'day',
  intervalDays: 'text',
  nextDue: 'day',
  downtimeStart: 'instant',
  downtimeEnd: 'instant',
  workNote: 'text',
  partsNote: 'text',
  folder: 'text',
  reviewDate: 'day',
  changeNote: 'text',
  documentId: 'unshown',
  validityMonths: 'text',
  passMark: 'text',
  expiresAt: 'day',
} as const satisfies Record<string, FieldKind>;

export type FieldName = keyof typeof FIELDS;
