import {
  acknowledgementFilterSchema,
  acknowledgementListing,
  documentFilterSchema,
  documentListing,
  mayListReaders,
  versionFilterSchema,
  versionListing,
} from '@hqms/domain/documents';
import type { Acknowledgement, AcknowledgementFilter, ControlledDocument } from '@hqms/domain/documents';
import type { DocumentFilter, DocumentVersion, FolderCount, VersionFilter } from '@hqms/domain/documents';
import type { Membership, Order } from '@hqms/domain/records';
import { sql } from 'kysely';
import { allOf, anyOf, compare, equals, holds, overseenBy, type Condition } from '../records/conditions';
import type { List } from '../records/lists';
import { readRoute } from '../records/route';
import { inLibrary } from './library';
import { acknowledgementTable, documentTable, versionTable } from './tables';

const APPROVED = compare('status', '=', 'approved');
const WITHDRAWN = compare('status', '=', 'obsolete');
const IN_REVIEW: Condition = sql`id in (select "documentId" from "documentVersions" where status = 'inReview')`;

const readableBy = (actor: Membership): Condition => anyOf(APPROVED, overseenBy(actor));

/** A range, which the index serves: `0` is the character after `/`. */
const inFolder = (folder: string): Condition =>
  anyOf(
    compare('folder', '=', folder),
    allOf([compare('folder', '>', `${folder}/`), compare('folder', '<', `${folder}0`)]),
  );

const unacknowledgedBy = ({ userId }: Membership): Condition =>
  sql`not exists (select 1 from acknowledgements
    where "userId" = ${userId} and "versionId" = documents."currentVersionId")`;

export const documentList: List<ControlledDocument, DocumentFilter> = {
  table: documentTable,
  filter: documentFilterSchema,
  listing: { order: (filter) => documentListing.order(filter) as Order<ControlledDocument> },
  where: (filter, { actor, today }) => [
    readableBy(actor),
    equals('status', filter.status),
    equals('departmentId', filter.departmentId),
    filter.folder === undefined ? undefined : inFolder(filter.folder),
    holds(filter.withdrawn, WITHDRAWN),
    holds(filter.reviewDue, allOf([compare('status', '<>', 'obsolete'), compare('reviewDate', '<', today)])),
    holds(filter.toAcknowledge, allOf([APPROVED, unacknowledgedBy(actor)])),
    holds(filter.toApprove, allOf([overseenBy(actor), IN_REVIEW])),
  ],
  expand: inLibrary,
};

export const versionList: List<DocumentVersion, VersionFilter> = {
  table: versionTable,
  filter: versionFilterSchema,
  listing: versionListing,
  where: ({ documentId, status }, { actor }) => [
    readableBy(actor),
    equals('documentId', documentId),
    equals('status', status),
  ],
};

export const acknowledgementList: List<Acknowledgement, AcknowledgementFilter> = {
  table: acknowledgementTable,
  filter: acknowledgementFilterSchema,
  listing: acknowledgementListing,
  where: ({ versionId, userId }, { actor }) => [
    mayListReaders(actor) ? undefined : equals('userId', actor.userId),
    equals('versionId', versionId),
    equals('userId', userId),
  ],
};

export const foldersRoute = readRoute({
  path: '/document-folders',
  summary: 'The folders that hold documents which the caller may read, withdrawn ones aside.',
  read: async (reading): Promise<{ items: FolderCount[] }> => ({
    items: await reading.db
      .selectFrom('documents')
      .select(['folder', sql<number>`count(*)`.as('count')])
      .where(allOf(documentList.where({ withdrawn: false }, reading)))
      .groupBy('folder')
      .orderBy('folder')
      .execute(),
  }),
});
