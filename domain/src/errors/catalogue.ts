import { actionCodes } from './codes/actions';
import { attachmentCodes } from './codes/attachments';
import { auditCodes } from './codes/audits';
import { complaintCodes } from './codes/complaints';
import { documentCodes } from './codes/documents';
import { fieldCodes, requestCodes } from './codes/general';
import { maintenanceCodes } from './codes/maintenance';
import { peopleCodes } from './codes/people';
import { planningCodes } from './codes/planning';
import { reportCodes } from './codes/reports';
import { standardCodes } from './codes/standards';
import { trainingCodes } from './codes/training';

/** Every error code by area, with its English message. The app translates by code. */
export const codesByArea = {
  general: { ...fieldCodes, ...requestCodes },
  people: peopleCodes,
  standards: standardCodes,
  planning: planningCodes,
  audits: auditCodes,
  actions: actionCodes,
  attachments: attachmentCodes,
  documents: documentCodes,
  training: trainingCodes,
  complaints: complaintCodes,
  maintenance: maintenanceCodes,
  reports: reportCodes,
};

export type ErrorArea = keyof typeof codesByArea;
export type ErrorCodeOf<Area extends ErrorArea> = keyof (typeof codesByArea)[Area];
export type ErrorCode = { [Area in ErrorArea]: ErrorCodeOf<Area> }[ErrorArea];

export const errorMessages = Object.assign({}, ...Object.values(codesByArea)) as Record<ErrorCode, string>;

const STATUSES: Partial<Record<ErrorCode, number>> = {
  unreadable: 400,
  tooDeep: 400,
  signInRequired: 401,
  wrongCredentials: 401,
  forbidden: 403,
  noMembership: 403,
  ownEvidence: 403,
  notFound: 404,
  versionMismatch: 409,
  tooLarge: 413,
  tooManyPixels: 413,
  unsupportedType: 415,
  notAPhoto: 415,
  tooManyRequests: 429,
  pastRequestLimit: 429,
  serverFault: 500,
};

/** Whatever is not listed is invalid or against a rule. */
export const statusOf = (code: ErrorCode): number => STATUSES[code] ?? 422;
