import { expect } from 'vitest';
import { composeList } from '../../app/src/services/core/lists';
import { equipmentWritesOf } from '../../app/src/services/maintenance/equipmentWrites';
import { orderWritesOf } from '../../app/src/services/maintenance/orderWrites';
import { orderResource } from '../../app/src/services/maintenance/resources';
import { test } from './fixtures';
import { Tablet } from './tablet';

test('an order that has not been sent is found by its equipment’s tag', async ({ hospital }) => {
  const { workspace } = await Tablet.of(hospital, hospital.admin);
  const { id: equipmentId } = await equipmentWritesOf(workspace).register({
    assetTag: 'P-17',
    name: 'Infusion pump',
    location: 'Ward 4',
    criticality: 'high',
    commissionedAt: '2026-01-01',
  });
  const { id } = await orderWritesOf(workspace).request({ equipmentId, description: 'Alarm sounds' });
  const found = (q: string) => composeList(workspace, orderResource, {}, { q, offline: true });
  expect(found('p-17 alarm')).toMatchObject([{ id }]);
  expect(found('p-18')).toEqual([]);
});
