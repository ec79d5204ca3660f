import { afterAll, beforeAll, expect, test } from 'vitest';
import { attach } from './case';
import { newComplaint } from './cases/complaints';
import { startCast, type Cast } from './cast';

// Clients choose ids, so a new record can be sent under the id of one of another kind.

let h: Cast;
beforeAll(async () => void (h = await startCast()));
afterAll(() => h.stop());

test('a complaint under an item’s id gives no hold on the item’s photos or actions', async () => {
  const { outsider, officer } = h;
  const audit = await h.planAudit(1);
  const [{ id }] = (await officer.verb(`/audits/${audit.id}`, 'start')).items;
  await outsider.post('/complaints', { ...newComplaint(h), departmentId: h.pharmacy.id, id });
  await h.raiseAction(id, { sourceType: 'complaint', ownerId: outsider.id });

  await officer.patch(`/audit-items/${id}`, { version: 1, result: 'nonCompliant' });
  const action = await h.raiseAction(id);
  const photo = await attach(officer, 'auditItem', id);
  expect((await outsider.send('GET', `/attachments/${photo.id}/content`)).status).toBe(403);

  const clinic = await h.admin.post('/departments', { name: 'Clinic' });
  await officer.patch(`/complaints/${id}`, { version: 1, departmentId: clinic.id });
  expect((await officer.get(`/corrective-actions/${action.id}`)).departmentId).toBe(h.ward.id);
});

test('nobody writes into an audit’s history by taking its id', async () => {
  const { id } = await h.planAudit(1);
  const reply = await h.staff.send('POST', '/complaints', { ...newComplaint(h), id });
  expect([reply.status, reply.body.code]).toEqual([422, 'duplicate']);
  expect((await h.officer.get(`/audits/${id}/history`)).items).toHaveLength(1);
});
