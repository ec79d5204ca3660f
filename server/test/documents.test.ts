import { randomUUID } from 'node:crypto';
import { DOCUMENT_STATUSES, documentListing } from '@hqms/domain/documents';
import { compareBy, matchesSearch } from '@hqms/domain/records';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { addPage, approvedDocument, newDocument, newVersion } from './documentSteps';
import { form, photo, startHospital, type Client, type Hospital } from './support';

let h: Hospital;
beforeAll(async () => {
  h = await startHospital({ timeZone: 'America/New_York', now: '2026-03-10T15:00:00Z' });
});
afterAll(() => h.stop());

const pathOf = ({ id }) => `/document-versions/${id}`;
const idsIn = async (client: Client, path: string) => (await client.get(path)).items.map(({ id }) => id);
const statusOf = async (client: Client, method: string, path: string, body?: unknown) =>
  (await client.send(method, path, body)).status;
const isPending = async (client: Client, { id }) =>
  (await idsIn(client, '/documents?toAcknowledge=true&limit=500')).includes(id);

describe('a document', () => {
  it('begins as its author’s draft, in a tidied folder', async () => {
    expect(await newDocument(h.officer, { folder: ' /Clinical // Wound care/ ' })).toMatchObject({
      folder: 'Clinical/Wound care',
      status: 'draft',
      ownerId: h.officer.id,
      currentVersionId: null,
    });
  });

  it.each([
    ['folder', ' / '],
    ['folder', 'x'.repeat(251)],
    ['title', 'ab'],
    ['reviewDate', '2026-02-30'],
    ['departmentId', randomUUID()],
    ['status', 'approved'],
    ['currentVersionId', randomUUID()],
  ])('refuses a bad %s on that field', async (name, value) => {
    const body = { folder: 'Safety', title: 'Fire plan', reviewDate: '2027-01-01', [name]: value };
    const reply = await h.officer.send('POST', '/documents', body);
    expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, [name]]);
  });

  it('is maintained by the managers of its department, and takes its versions along when it moves', async () => {
    const input = { folder: 'Safety', title: 'Fire plan', reviewDate: '2027-01-01' };
    for (const departmentId of [null, h.pharmacy.id]) {
      expect(await statusOf(h.manager, 'POST', '/documents', { ...input, departmentId })).toBe(403);
    }
    for (const client of [h.staff, h.engineer]) {
      expect(await statusOf(client, 'POST', '/documents', { ...input, departmentId: h.ward.id })).toBe(403);
    }
    const { id } = await approvedDocument(h.manager, { departmentId: h.ward.id });
    const next = await newVersion(h.manager, id, ['submit']);
    const move = { version: 1, departmentId: h.pharmacy.id };
    expect(await statusOf(h.manager, 'PATCH', `/documents/${id}`, move)).toBe(403);

    await h.officer.patch(`/documents/${id}`, move);
    expect(await statusOf(h.manager, 'GET', pathOf(next))).toBe(403);
    expect(await statusOf(h.manager, 'POST', `${pathOf(next)}/approve`, { version: 2 })).toBe(403);
    expect(await statusOf(h.manager, 'POST', `/documents/${id}/withdraw`, { version: 2 })).toBe(403);
    expect(await h.manager.get(`/documents/${id}`)).toMatchObject({ status: 'approved', nextStatus: null });
  });

  it('is withdrawn for good, and keeps its versions for those who maintained it', async () => {
    const { id, currentVersionId } = await approvedDocument(h.officer);
    const next = await newVersion(h.officer, id, ['submit']);
    expect(await h.officer.verb(`/documents/${id}`, 'withdraw')).toMatchObject({
      status: 'obsolete',
      currentVersionId: null,
    });
    const { items } = await h.officer.get(`/document-versions?documentId=${id}`);
    expect(items).toMatchObject([{ status: 'obsolete' }, { status: 'obsolete' }]);
    for (const path of [
      `/documents/${id}`,
      pathOf({ id: currentVersionId }),
      `/attachments/${items[1].fileIds[0]}/content`,
    ]) {
      expect(await statusOf(h.staff, 'GET', path)).toBe(403);
    }
    await expect(h.officer.verb(pathOf(next), 'approve')).rejects.toThrow('versionNotInReview');
    await expect(newVersion(h.officer, id)).rejects.toThrow('documentWithdrawn');
    await expect(h.officer.patch(`/documents/${id}`, { version: 2, title: 'Back again' })).rejects.toThrow(
      'documentWithdrawn',
    );
  });
});

describe('a version', () => {
  it('leaves staff with v1 while in review, and once approved is pending for everyone', async () => {
    const document = await approvedDocument(h.officer);
    const v1 = { id: document.currentVersionId };
    await h.staff.post('/acknowledgements', { versionId: v1.id });
    const v2 = await newVersion(h.officer, document.id, ['submit']);
    expect(await h.staff.get(`/documents/${document.id}`)).toMatchObject({
      status: 'approved',
      currentVersionId: v1.id,
    });
    expect(await isPending(h.staff, document)).toBe(false);

    expect(await h.admin.verb(pathOf(v2), 'approve')).toMatchObject({
      number: 2,
      status: 'approved',
      approvedById: h.admin.id,
    });
    expect((await h.officer.get(pathOf(v1))).status).toBe('obsolete');
    expect(await idsIn(h.staff, `/document-versions?documentId=${document.id}`)).toEqual([v2.id]);
    expect((await h.officer.get(`/acknowledgements?versionId=${v1.id}`)).items).toMatchObject([
      { userId: h.staff.id },
    ]);

    // The engineer read v1 offline, and their device reconnects only now.
    await h.engineer.post('/acknowledgements', { versionId: v1.id });
    expect(await idsIn(h.officer, `/acknowledgements?versionId=${v2.id}`)).toEqual([]);
    for (const client of [h.staff, h.engineer, h.manager, h.admin])
      expect(await isPending(client, document)).toBe(true);
  });

  it('is sent back with a reason, and its history tells the story', async () => {
    const { id } = await newDocument(h.officer);
    const version = await newVersion(h.officer, id, ['submit']);
    expect((await h.officer.get(`/documents/${id}`)).status).toBe('inReview');
    await expect(h.admin.verb(pathOf(version), 'reject', { reason: ' ' })).rejects.toThrow('422');
    expect(await h.admin.verb(pathOf(version), 'reject', { reason: 'Blurred' })).toMatchObject({
      status: 'draft',
      returnReason: 'Blurred',
    });
    expect((await h.officer.get(`/documents/${id}`)).status).toBe('draft');
    expect((await h.officer.verb(pathOf(version), 'submit')).returnReason).toBeNull();

    // An approval of what was submitted the first time must not pass for the second.
    expect(await statusOf(h.admin, 'POST', `${pathOf(version)}/approve`, { version: version.version })).toBe(
      409,
    );
    const { items } = await h.officer.get(`/history/${id}`);
    expect(items.map(({ action }) => action).reverse()).toEqual([
      'create',
      'create',
      'addPhoto',
      'submit',
      'reject',
      'submit',
    ]);
    expect(items[1]).toMatchObject({ subject: '1', reason: 'Blurred' });
  });

  it('takes, reorders and loses pages only as a draft', async () => {
    const { id: documentId } = await newDocument(h.officer);
    const version = await h.officer.post('/document-versions', { documentId, changeNote: 'First' });
    const path = pathOf(version);
    await expect(h.officer.verb(path, 'submit')).rejects.toThrow('versionHasNoPages');
    const pages = [];
    while (pages.length < 3) pages.push((await addPage(h.officer, version.id)).id);
    const [a, b, c] = pages;
    expect(await h.officer.get(path)).toMatchObject({ fileIds: pages, version: 1 });

    for (const fileIds of [
      [a, b],
      [a, a, b],
      [a, b, randomUUID()],
    ]) {
      await expect(h.officer.patch(path, { version: 1, fileIds })).rejects.toThrow('pagesChanged');
    }
    await h.officer.patch(path, { version: 1, fileIds: [c, a, b] });
    await h.officer.delete(`/attachments/${a}`);
    await expect(h.officer.verb(path, 'submit', { fileIds: [c, a, b] })).rejects.toThrow('pagesChanged');
    expect((await h.officer.verb(path, 'submit', { fileIds: [b, c] })).fileIds).toEqual([b, c]);

    await expect(addPage(h.officer, version.id)).rejects.toThrow('versionNotDraft');
    await expect(h.officer.delete(`/attachments/${b}`)).rejects.toThrow('versionNotDraft');
    await expect(h.officer.patch(path, { version: 3, changeNote: 'Other' })).rejects.toThrow(
      'versionNotDraft',
    );
  });

  it('gets a number of its own in a race, and racing approvals leave the latest as the only current one', async () => {
    const { id } = await newDocument(h.officer);
    const versions = await Promise.all(
      [h.officer, h.admin, h.officer].map((by) => newVersion(by, id, ['submit'])),
    );
    expect(versions.map(({ number }) => number).sort()).toEqual([1, 2, 3]);
    const statuses = await Promise.all(
      versions.map((one) => statusOf(h.admin, 'POST', `${pathOf(one)}/approve`, { version: 2 })),
    );
    expect(statuses.filter((status) => status !== 200 && status !== 409)).toEqual([]);
    const { items } = await h.officer.get(`/document-versions?documentId=${id}`);
    expect(items.map(({ status }) => status)).toEqual(['approved', 'obsolete', 'obsolete']);
    expect((await h.staff.get(`/documents/${id}`)).currentVersionId).toBe(items[0].id);
  });

  it('is approved at the server’s time, whatever the device says', async () => {
    const version = await newVersion(h.officer, (await newDocument(h.officer)).id, ['submit']);
    h.server.advance(60_000);
    const approved = await h.admin.post(
      `${pathOf(version)}/approve`,
      { version: 2 },
      { 'Occurred-At': version.changedAt },
    );
    expect(Date.parse(approved.approvedAt) - Date.parse(version.changedAt)).toBeGreaterThanOrEqual(60_000);
  });

  it.each([[[]], [['submit']]])(
    'after %j reaches nobody who does not maintain it, by any route',
    async (verbs) => {
      const secret = 'SECRETNOTE';
      const { id: documentId } = await approvedDocument(h.officer, { departmentId: h.pharmacy.id });
      const unapproved = await newDocument(h.officer, { title: secret, folder: secret });
      const version = await newVersion(h.officer, documentId, verbs, secret);
      const [path, page] = [pathOf(version), `/attachments/${version.fileIds[0]}`];
      const upload = form({ ownerType: 'documentVersion', ownerId: version.id }, await photo());
      const refused: [string, string, unknown?][] = [
        ...[path, page, `${page}/content`, `${page}/content?size=thumb`, `/documents/${unapproved.id}`].map(
          (one): [string, string] => ['GET', one],
        ),
        ['PATCH', path, { version: 99 }],
        ['POST', `${path}/submit`, { version: 99 }],
        ['POST', `${path}/approve`, { version: 99 }],
        ['POST', `${path}/reject`, { version: 99, reason: 'No' }],
        ['POST', '/document-versions', { documentId, changeNote: 'Mine' }],
        ['POST', '/acknowledgements', { versionId: version.id }],
        ['POST', '/attachments', upload],
        ['DELETE', page],
      ];
      const reads = [
        ...[
          '/documents?limit=500',
          `/documents/${documentId}`,
          '/document-folders',
          '/document-versions?limit=500',
        ],
        ...[
          `/document-versions?status=${version.status}`,
          `/history/${documentId}`,
          `/history/${version.id}`,
          '/audit-logs?limit=500',
        ],
      ];
      for (const client of [h.staff, h.engineer, h.manager]) {
        for (const request of refused)
          expect([request[1], await statusOf(client, ...request)]).toEqual([request[1], 403]);
        for (const read of reads) {
          const text = JSON.stringify((await client.send('GET', read)).body);
          for (const hidden of [secret, version.id, version.fileIds[0]]) expect(text).not.toContain(hidden);
        }
        for (const list of ['/documents', '/document-versions']) {
          expect(await client.get(`${list}/count?q=${secret}`)).toEqual({ count: 0 });
        }
        expect((await client.get(`/documents/${documentId}`)).nextStatus).toBeNull();
        expect(await idsIn(client, '/documents?toApprove=true')).not.toContain(documentId);
      }
    },
  );
});

describe('an acknowledgement', () => {
  it('is made once, even from two devices at once, and staff see only their own', async () => {
    const { currentVersionId: versionId } = await approvedDocument(h.officer);
    const [first, second] = await Promise.all(
      [1, 2].map(() => h.staff.post('/acknowledgements', { id: randomUUID(), versionId })),
    );
    expect(second).toEqual(first);
    const other = await h.engineer.post('/acknowledgements', { versionId });
    const list = `/acknowledgements?versionId=${versionId}`;
    expect(await idsIn(h.staff, list)).toEqual([first.id]);
    expect(await statusOf(h.staff, 'GET', `/acknowledgements/${other.id}`)).toBe(403);
    expect(await idsIn(h.manager, list)).toHaveLength(2);
  });

  it('keeps the time of an offline reading, but never one before the approval', async () => {
    const { currentVersionId: versionId } = await approvedDocument(h.officer);
    const { approvedAt } = await h.staff.get(pathOf({ id: versionId }));
    const read = new Date(Date.parse(approvedAt) + 30_000).toISOString();
    h.server.advance(60_000);
    expect((await h.staff.post('/acknowledgements', { versionId }, { 'Occurred-At': read })).at).toBe(read);
    const early = await h.engineer.post(
      '/acknowledgements',
      { versionId },
      { 'Occurred-At': '2020-01-01T00:00:00Z' },
    );
    expect(early.at).toBe(approvedAt);
  });
});

describe('the library', () => {
  it('shows Review due from the day after the review date, in the organisation’s zone', async () => {
    const { id } = await approvedDocument(h.officer, { reviewDate: '2026-03-10' });
    h.server.setNow('2026-03-11T03:59:00Z');
    expect(await idsIn(h.officer, '/documents?reviewDue=true')).toEqual([]);
    h.server.setNow('2026-03-11T04:00:00Z');
    expect(await idsIn(h.officer, '/documents?reviewDue=true')).toEqual([id]);
  });

  it('lists the same documents in SQL as on a device', async () => {
    const folders = ['Clinical', 'Clinical care', 'Clinical/Médecine', 'Clinical0', '100%_'];
    for (const folder of folders) await approvedDocument(h.manager, { folder, departmentId: h.ward.id });
    await newVersion(h.manager, (await newDocument(h.manager, { departmentId: h.ward.id })).id, ['submit']);
    const fields = {
      ...Object.fromEntries(
        ['withdrawn', 'reviewDue', 'toAcknowledge', 'toApprove'].map((name) => [name, fc.boolean()]),
      ),
      q: fc.constantFrom('MEDECINE', '%', 'chain cold'),
      folder: fc.constantFrom(...folders),
      status: fc.constantFrom(...DOCUMENT_STATUSES),
      departmentId: fc.constantFrom(h.ward.id, h.pharmacy.id),
    };
    const filters = fc
      .subarray(Object.keys(fields), { maxLength: 2 })
      .chain((names) => fc.record(Object.fromEntries(names.map((name) => [name, fields[name]]))));
    const property = fc.asyncProperty(
      fc.constantFrom(h.officer, h.manager, h.staff),
      filters,
      async (reader, filter) => {
        const viewpoint = {
          actor: (await reader.get('/me')).membership,
          timeZone: 'America/New_York',
          today: '2026-03-11',
        };
        const expected = (await reader.get('/documents?limit=500')).items
          .filter(
            (one) =>
              documentListing.matches(one, filter, viewpoint) &&
              matchesSearch(documentListing.searchable(one), filter.q),
          )
          .sort(compareBy(documentListing.order(filter)));
        const query = new URLSearchParams(filter);
        expect((await reader.get(`/documents?limit=500&${query}`)).items).toEqual(expected);
        expect(await reader.get(`/documents/count?${query}`)).toEqual({ count: expected.length });
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 100 });
    expect((await h.staff.get('/document-folders')).items).toContainEqual({
      folder: 'Clinical care',
      count: 1,
    });
  });
});
