import { acknowledgeVersion, newAcknowledgementSchema } from '@hqms/domain/documents';
import { allOf, equals } from '../records/conditions';
import { createRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import { selectRecords } from '../records/table';
import { acknowledgementTable, versionTable } from './tables';

const acknowledgements = { table: acknowledgementTable };

export const acknowledgementRoutes: Route[] = [
  getRoute(acknowledgements),
  createRoute(acknowledgements, {
    summary: 'Record that the caller has read a version. A second time gives the first record.',
    body: newAcknowledgementSchema,
    allowed: () => true,
    create: async (write, { id, versionId }) => {
      const version = await write.lockNamed(versionTable, versionId, 'versionId');
      write.notBefore(version.approvedAt ?? write.now);
      const acknowledgement = acknowledgeVersion(version, id, write);
      const own = allOf([equals('userId', write.actor.userId), equals('versionId', versionId)]);
      const [earlier] = await selectRecords(write.db, acknowledgementTable, own);
      return earlier ?? write.insert(acknowledgementTable, acknowledgement);
    },
  }),
];
