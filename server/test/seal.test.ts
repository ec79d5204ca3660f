import { sql } from 'kysely';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { withComparison } from '../src/surveyor/comparisonSeal';
import { fingerprintOf } from '../src/surveyor/sealForm';
import { form, photo, startHospital, type Hospital } from './support';
import { closedRecord, idOf, PHOTOS } from './support/closedRecord';
import { auditReadyToClose, closedAudit, pdfText } from './support/surveyor';

let hospital: Hospital;
beforeAll(async () => void (hospital = await startHospital()));
afterAll(() => hospital.stop());

const sealOf = ({ path }: { path: string }) => hospital.officer.get(`${path}/seal`);

/** Changes one stored value as someone with the database's password could. Resolves with the way back. */
async function tamper(table: string, id: string, column: string, change: (old: never) => unknown) {
  const { db } = hospital.server.services;
  const set = (value: unknown) =>
    sql`update ${sql.table(table)} set ${sql.ref(column)} = ${value} where id = ${id}`.execute(db);
  const { rows } = await sql<{
    old: never;
  }>`select ${sql.ref(column)} as "old" from ${sql.table(table)} where id = ${id}`.execute(db);
  await set(change(rows[0]!.old));
  return () => set(rows[0]!.old);
}

describe('the form', () => {
  const digests = new Map(PHOTOS.map((id, index) => [id, `${index}`.repeat(64)]));
  const previous = {
    auditId: idOf(7),
    score: 50,
    completedAt: '2026-02-10T09:30:00.000Z',
    sections: [{ section: 'Security', score: 0 }],
    failures: { [idOf(11)]: 1, [idOf(10)]: 2 },
  };

  test('gives the fingerprint that issued reports carry', () => {
    const own = fingerprintOf(closedRecord(), digests);
    expect(own).toBe('9904584a0113fbf0c573807118e157986ff4c865f7ba341dc8230ff71fefe235');
    expect(withComparison(own, previous)).toBe(
      'a9ee8f8f2b6d883d27c0323a86b1f788bf9fbf49b3848258f07dd049b41e8b81',
    );
  });

  test('ignores new fields, bookkeeping and the order of rows', () => {
    const { audit, items, actions } = closedRecord();
    const upgraded = <T>(record: T) => ({ addedLater: 1, ...record, version: 99, updatedAt: '2031-01-01' });
    const later = {
      audit: upgraded(audit),
      items: items.map(upgraded).reverse(),
      actions: actions.map(upgraded),
    };
    const reordered = upgraded({ ...previous, failures: { [idOf(10)]: 2, [idOf(11)]: 1 } });
    expect(fingerprintOf(later, digests)).toBe(fingerprintOf(closedRecord(), digests));
    expect(withComparison('', reordered)).toBe(withComparison('', previous));
  });

  test('covers the comparison with earlier audits', () => {
    const changes = [{}, { score: 51 }, { completedAt: '' }, { sections: [] }, { failures: {} }];
    const prints = changes.map((change) => withComparison('', { ...previous, ...change }));
    expect(new Set(prints).size).toBe(changes.length);
  });
});

describe('a closed audit', () => {
  test('has no seal before, and an intact one after', async () => {
    const audit = await auditReadyToClose(hospital);
    expect(await sealOf(audit)).toEqual({ fingerprint: null, recorded: null, intact: null });
    const closed = await hospital.officer.verb(audit.path, 'close');
    expect(closed).toMatchObject({
      closedById: hospital.officer.id,
      fingerprint: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
    expect(await sealOf(audit)).toEqual({
      fingerprint: closed.fingerprint,
      recorded: closed.fingerprint,
      intact: true,
    });
  });

  test('shows a change to any stored value that its report prints', async () => {
    const audit = await closedAudit(hospital);
    const text = () => 'Changed';
    const time = () => '2020-01-01T00:00:00.000Z';
    const someone = () => hospital.admin.id;
    const edits: [string, string, Record<string, (old: string) => unknown>][] = [
      [
        'audits',
        audit.id,
        {
          title: text,
          standardCode: text,
          standardTitle: text,
          conclusion: text,
          cancelReason: text,
          score: () => 100,
          status: () => 'completed',
          scheduledDate: () => '2020-01-01',
          startedAt: time,
          completedAt: time,
          closedAt: time,
          leadAuditorId: someone,
          completedById: someone,
          closedById: someone,
          departmentId: () => hospital.pharmacy.id,
          fingerprint: () => null,
        },
      ],
      [
        'auditItems',
        audit.finding.id,
        {
          result: () => 'compliant',
          grade: () => 'minor',
          position: () => 9,
          addedInRound: () => 1,
          note: text,
          question: text,
          section: text,
          clauseRef: text,
          clauseText: text,
          photoIds: () => '[]',
        },
      ],
      [
        'correctiveActions',
        audit.actionId,
        {
          description: text,
          rootCause: text,
          evidenceNote: text,
          dueDate: () => '2020-01-01',
          status: () => 'open',
          ownerId: someone,
          verifiedById: someone,
          verifiedAt: time,
          sourceId: () => audit.passed.id,
          auditId: () => null,
          timeline: (old) => old.replace('A sign is not a lock', 'Thank you'),
        },
      ],
    ];
    for (const [table, id, changes] of edits) {
      for (const [column, change] of Object.entries(changes)) {
        const undo = await tamper(table, id, column, change);
        expect(await sealOf(audit), `${table}.${column}`).toMatchObject({
          intact: false,
          recorded: audit.fingerprint,
        });
        await undo();
      }
    }
    expect((await sealOf(audit)).intact).toBe(true);
  });

  test('keeps the comparison that it was sealed with', async () => {
    const { officer } = hospital;
    const earlier = await hospital.answeredAudit(['nonCompliant', 'compliant', 'na', 'na']);
    await officer.verb(`/audits/${earlier.id}`, 'complete');
    const audit = await closedAudit(
      hospital,
      earlier.questions.map(({ id }: { id: string }) => ({ id, question: 'Asked again' })),
    );
    const report = async () => pdfText(await officer.get(`${audit.path}/report.pdf`));
    const issued = await report();
    expect(issued).toMatch(/Previous audit: 50\.0.*Repeat finding: failed 2/);

    await officer.verb(`/audits/${earlier.id}`, 'reopen', { reason: 'A wrong answer' });
    expect(await report()).toBe(issued);
    expect((await officer.get(audit.path)).previous).toMatchObject({ auditId: earlier.id, score: 50 });
    expect((await sealOf(audit)).intact).toBe(true);
  });

  test('shows a photo that was swapped or erased, from any round of evidence', async () => {
    const audit = await closedAudit(hospital);
    for (const { storageKey } of audit.photos) {
      const file = hospital.server.services.photos.pathOf(storageKey);
      const original = await readFile(file);
      await writeFile(file, await photo('jpeg', '#ff0000'));
      expect((await sealOf(audit)).intact).toBe(false);
      await rm(file);
      expect((await sealOf(audit)).intact).toBe(false);
      await writeFile(file, original);
      expect((await sealOf(audit)).intact).toBe(true);
    }
  });

  test('is not made whole by rewriting its fingerprint too, and its report says so', async () => {
    const audit = await closedAudit(hospital);
    await tamper('auditItems', audit.finding.id, 'note', () => 'Nothing wrong');
    await writeFile(hospital.server.services.photos.pathOf(audit.photos[0].storageKey), 'not a photo');
    const { fingerprint } = await sealOf(audit);
    await tamper('audits', audit.id, 'fingerprint', () => fingerprint);
    expect(await sealOf(audit)).toEqual({ fingerprint, recorded: audit.fingerprint, intact: false });

    const report = await pdfText(await hospital.officer.get(`${audit.path}/report.pdf`));
    for (const words of [
      'no longer matches',
      'missing from storage, or damaged',
      audit.fingerprint,
      fingerprint,
    ])
      expect(report).toContain(words);
  });

  test('refuses every write to it, its items, its actions and its photos', async () => {
    const { admin, staff } = hospital;
    const audit = await closedAudit(hospital);
    const before = await admin.get(audit.path);
    const [version, item, action] = [before.version, before.items[0], before.actions[0]];
    const upload = async (ownerType: string, ownerId: string) => form({ ownerType, ownerId }, await photo());
    const reason = 'Second thoughts';
    const newAction = { sourceType: 'auditItem', sourceId: item.id, ownerId: staff.id, description: 'More' };
    const replies = await Promise.all([
      admin.send('PATCH', audit.path, { version, title: 'Another title' }),
      ...['start', 'complete', 'close'].map((verb) =>
        admin.send('POST', `${audit.path}/${verb}`, { version }),
      ),
      ...['reopen', 'cancel'].map((verb) => admin.send('POST', `${audit.path}/${verb}`, { version, reason })),
      admin.send('PATCH', `/audit-items/${item.id}`, { version: item.version, note: 'Later' }),
      admin.send('POST', '/audit-items', { auditId: audit.id, question: 'One more' }),
      admin.send('POST', '/corrective-actions', { ...newAction, dueDate: hospital.today() }),
      admin.send('PATCH', audit.action, { version: action.version, rootCause: 'Habit' }),
      admin.send('POST', `${audit.action}/reopen`, { version: action.version, reason }),
      admin.send('POST', `${audit.action}/verify`, { version: action.version }),
      staff.send('POST', `${audit.action}/submit`, { version: action.version, evidenceNote: 'Again' }),
      admin.send('DELETE', audit.action),
      admin.send('POST', '/attachments', await upload('auditItem', item.id)),
      staff.send('POST', '/attachments', await upload('correctiveAction', action.id)),
      admin.send('DELETE', `/attachments/${audit.photos[0].id}`),
      staff.send('DELETE', `/attachments/${audit.photos[3].id}`),
    ]);
    expect(replies.map(({ status, body }) => `${status} ${body.code}`)).toEqual(
      replies.map(() => '422 auditClosed'),
    );
    expect(await admin.get(audit.path)).toEqual(before);
    expect((await sealOf(audit)).intact).toBe(true);
  });

  test('lets only one of Close and a racing write through', async () => {
    const { officer, admin } = hospital;
    for (let round = 0; round < 8; round += 1) {
      const audit = await auditReadyToClose(hospital);
      const { version, actions } = await officer.get(audit.path);
      const close = () => officer.send('POST', `${audit.path}/close`, { version });
      const rivals = [
        () =>
          admin.send('POST', `${audit.action}/reopen`, {
            version: actions[0].version,
            reason: 'Loose again',
          }),
        () =>
          admin.send('POST', '/corrective-actions', {
            sourceType: 'auditItem',
            sourceId: audit.finding.id,
            ownerId: admin.id,
            description: 'More',
            dueDate: hospital.today(),
          }),
      ];
      const racers = [close, rivals[round % 2]!];
      const replies = await Promise.all((round < 4 ? racers : racers.reverse()).map((send) => send()));
      expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);

      const after = await officer.get(audit.path);
      const allVerified = after.actions.every((action: { status: string }) => action.status === 'verified');
      expect([after.status, (await sealOf(audit)).intact]).toEqual(
        allVerified ? ['closed', true] : ['completed', null],
      );
    }
  });

  test('stays intact through renames, a change of time zone and a restart', async () => {
    const { admin, staff, ward, standard } = hospital;
    const audit = await closedAudit(hospital);
    const edit = async (path: string, changes: object) =>
      admin.patch(path, { version: (await admin.get(path)).version, ...changes });
    await edit(`/departments/${ward.id}`, { name: 'Ward Four' });
    await edit(`/users/${staff.id}`, { displayName: 'Sam Married' });
    await edit(`/standards/${standard.id}`, { code: 'MED-2', title: 'Medicines, revised' });
    await edit('/organisation', { name: 'Renamed Hospital', timeZone: 'Asia/Tokyo' });
    await hospital.server.restart();
    expect(await sealOf(audit)).toMatchObject({ fingerprint: audit.fingerprint, intact: true });
  });
});
