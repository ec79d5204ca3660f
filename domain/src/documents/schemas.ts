import type { InferType } from 'yup';
import { LIMITS } from '../records';
import { field } from '../validation';
import { FOLDER_LENGTH, folderPath } from './folders';
import { DOCUMENT_STATUSES } from './types';

const folder = field
  .text(FOLDER_LENGTH)
  .test('named', field.problem('required'), (value) => value == null || folderPath(value) !== '');

const fileIds = field.list(field.id().defined(), LIMITS.photosPerRecord);

export const newDocumentSchema = field.shape({
  id: field.id(),
  folder: folder.defined(),
  title: field.title().defined(),
  reviewDate: field.day().defined(),
  departmentId: field.id().nullable(),
});
export type NewDocument = InferType<typeof newDocumentSchema>;

export const documentEditSchema = field.shape({
  version: field.version(),
  folder,
  title: field.title(),
  reviewDate: field.day(),
  departmentId: field.id().nullable(),
});
export type DocumentEdit = Omit<InferType<typeof documentEditSchema>, 'version'>;

export const withdrawalSchema = field.shape({ version: field.version(), reason: field.text() });

export const newVersionSchema = field.shape({
  id: field.id(),
  documentId: field.id().defined(),
  changeNote: field.filledText().defined(),
});
export type NewVersion = InferType<typeof newVersionSchema>;

export const versionEditSchema = field.shape({
  version: field.version(),
  changeNote: field.filledText(),
  /** The pages that it has, in a new order. */
  fileIds,
});
export type VersionEdit = Omit<InferType<typeof versionEditSchema>, 'version'>;

/** `fileIds` are the pages as their author saw them, since uploads can overtake one another. */
export const submissionSchema = field.shape({ version: field.version(), fileIds });

export const newAcknowledgementSchema = field.shape({ id: field.id(), versionId: field.id().defined() });

export const documentFilterSchema = field.shape({
  status: field.choice(DOCUMENT_STATUSES),
  /** In this folder, or in one below it. */
  folder: field.text(FOLDER_LENGTH),
  departmentId: field.id(),
  withdrawn: field.flag(),
  reviewDue: field.flag(),
  /** The reader has not acknowledged the current version. */
  toAcknowledge: field.flag(),
  /** A version is in review, and the reader may approve it. */
  toApprove: field.flag(),
});
export type DocumentFilter = InferType<typeof documentFilterSchema>;

export const versionFilterSchema = field.shape({
  documentId: field.id(),
  status: field.choice(DOCUMENT_STATUSES),
});
export type VersionFilter = InferType<typeof versionFilterSchema>;

export const acknowledgementFilterSchema = field.shape({ versionId: field.id(), userId: field.id() });
export type AcknowledgementFilter = InferType<typeof acknowledgementFilterSchema>;
