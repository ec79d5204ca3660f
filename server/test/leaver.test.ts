import { expect, test } from 'vitest';
import { hospitalForTest } from './support/scoped';
import { fix } from './support/surveyor';

test('a leaver’s open actions are handed on, and a verified one keeps their name', async () => {
  const h = await hospitalForTest();
  const { admin, staff, manager } = h;
  const audit = await h.answeredAudit(['nonCompliant', 'nonCompliant', 'nonCompliant']);
  const verified = await fix(h, audit.actions[0].id);

  await admin.patch(`/users/${staff.id}`, { version: 1, active: false });
  await admin.post(`/users/${staff.id}/hand-over`, { ownerId: manager.id });

  expect(await admin.get(`/corrective-actions/count?ownerId=${manager.id}&status=open`)).toEqual({
    count: 2,
  });
  expect((await admin.get(`/corrective-actions/${verified.id}`)).ownerId).toBe(staff.id);
  expect(String(await admin.get('/corrective-actions/register.csv?status=verified'))).toContain('Sam Staff');
  expect((await manager.get('/people?q=Sam')).items).toMatchObject([{ id: staff.id, active: false }]);
});
