import { SEVERITIES } from '@hqms/domain/complaints';
import { expect, it, onTestFinished } from 'vitest';
import { approvedDocument } from './documentSteps';
import { startHospital } from './support';

it('gives each role figures that are the lengths of its own lists', async () => {
  const h = await startHospital();
  onTestFinished(h.stop);
  await h.answeredAudit(['nonCompliant', 'nonCompliant']);
  await h.answeredAudit(['nonCompliant'], 1, { departmentId: h.pharmacy.id });
  await h.officer.verb(`/audits/${(await h.planAudit()).id}`, 'cancel', { reason: 'Ward shut' });
  const complaint = {
    channel: 'phone',
    receivedAt: h.server.clock().toISOString(),
    complainantType: 'patient',
    description: 'A long wait',
    category: 'Waiting',
  };
  await h.staff.post('/complaints', { ...complaint, severity: 'high', departmentId: h.ward.id });
  await h.officer.post('/complaints', { ...complaint, severity: 'low', departmentId: h.pharmacy.id });
  const pump = await h.engineer.post('/equipment', {
    assetTag: 'P-1',
    name: 'Infusion pump',
    location: 'Bay 2',
    criticality: 'high',
    commissionedAt: '2020-01-01',
  });
  await h.staff.post('/work-orders', { equipmentId: pump.id, description: 'Alarm is silent' });
  h.server.advance(3 * 86_400_000);

  expect(await h.officer.get('/dashboard')).toMatchObject({
    openAudits: 2,
    overdueActions: 3,
    openComplaints: { low: 1, medium: 0, high: 1, critical: 0 },
    overdueWorkOrders: 1,
  });
  expect(await h.manager.get('/dashboard')).toMatchObject({ openAudits: 1, overdueActions: 2 });

  for (const who of [h.admin, h.officer, h.manager, h.staff, h.engineer]) {
    const lengthOf = async (path: string) => (await who.send('GET', path)).body.items?.length ?? 0;
    const figures = await who.get('/dashboard');
    expect(figures).toMatchObject({
      openAudits: await lengthOf('/audits?open=true'),
      overdueActions: await lengthOf('/corrective-actions?overdue=true'),
      overdueWorkOrders: await lengthOf('/work-orders?overdue=true'),
    });
    for (const severity of SEVERITIES) {
      expect(figures.openComplaints[severity]).toBe(
        await lengthOf(`/complaints?open=true&severity=${severity}`),
      );
    }
  }
});

it('counts each user’s own work, and shows an administrator every audit that is ready to close', async () => {
  const h = await startHospital();
  onTestFinished(h.stop);
  await h.answeredAudit(['nonCompliant']);
  await h.officer.verb(`/audits/${(await h.answeredAudit(['compliant'])).id}`, 'complete');
  await approvedDocument(h.officer);
  const { id: programId } = await h.officer.post('/training-programs', {
    title: 'Fire safety',
    validityMonths: 12,
    passMark: 100,
    questions: [{ text: 'Use the lift?', options: ['Yes', 'No'], correctIndex: 1 }],
  });
  await h.manager.post('/training-assignments', { programId, dueDate: h.today(), userIds: [h.staff.id] });

  expect(await h.staff.get('/dashboard/work')).toEqual({ owed: 1, training: 1, toAcknowledge: 1 });
  expect(await h.officer.get('/dashboard/work')).toMatchObject({
    unfinished: 1,
    readyToClose: 1,
    training: 0,
  });
  expect(await h.admin.get('/dashboard/work')).toMatchObject({ unfinished: 0, readyToClose: 1 });
});
