import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { form, photo, startHospital, type Client, type Hospital } from './support';

let h: Hospital;
let jpeg: Buffer;
beforeAll(async () => {
  [h, jpeg] = await Promise.all([startHospital(), photo()]);
});
afterAll(() => h.stop());

const upload = (who: Client, ownerType: string, ownerId: string, file: Buffer | string = jpeg) =>
  who.send('POST', '/attachments', form({ ownerType, ownerId }, file, 'photo.jpg'));
const newItem = async () => (await h.startAudit(1)).items[0];
const storedFiles = async () =>
  (await readdir(h.server.storage.dataFolder, { recursive: true }))
    .filter((name) => /[0-9a-f-]{36}/.test(name))
    .sort();

describe('a photo', () => {
  it('joins its item without raising the version, and its bytes go when it is removed', async () => {
    const item = await newItem();
    const before = await storedFiles();
    const { status, body } = await upload(h.officer, 'auditItem', item.id, await photo('png'));
    expect([status, body.mime]).toEqual([201, 'image/png']);
    expect(await h.officer.get(`/audit-items/${item.id}`)).toMatchObject({ version: 1, photoIds: [body.id] });
    expect(
      (await sharp(await h.officer.get(`/attachments/${body.id}/content?size=thumb`)).metadata()).width,
    ).toBeLessThan(640);
    expect(await storedFiles()).not.toEqual(before);

    await h.officer.delete(`/attachments/${body.id}`);
    expect((await h.officer.send('GET', `/attachments/${body.id}/content`)).status).toBe(404);
    expect(await storedFiles()).toEqual(before);
  });

  it('is turned upright and loses its metadata', async () => {
    const sideways = await sharp(jpeg)
      .withExif({ IFD0: { Artist: 'Ward tablet' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { body } = await upload(h.officer, 'auditItem', (await newItem()).id, sideways);
    const { width, height, exif } = await sharp(
      await h.officer.get(`/attachments/${body.id}/content`),
    ).metadata();
    expect({ width, height, exif }).toEqual({ width: 480, height: 640, exif: undefined });
  });

  it('is judged by its content and size, and a refused one leaves nothing behind', async () => {
    const item = await newItem();
    const before = await storedFiles();
    const paddedTo = (size: number) => Buffer.concat([jpeg], size);
    const statusOf = async (file: Buffer | string) =>
      (await upload(h.officer, 'auditItem', item.id, file)).status;
    expect(await statusOf('<svg xmlns="http://www.w3.org/2000/svg"/>')).toBe(415);
    expect(await statusOf(paddedTo(10_485_761))).toBe(413);
    expect((await upload(h.officer, 'auditItem', item.id, jpeg.subarray(0, 400))).body.code).toBe(
      'damagedPhoto',
    );
    expect((await upload(h.officer, 'auditItem', randomUUID())).body.fields).toHaveProperty('ownerId');
    expect(await storedFiles()).toEqual(before);
    expect(await statusOf(paddedTo(10_485_760))).toBe(201);
  });

  it('is one of at most 20, even when they arrive together', async () => {
    const item = await newItem();
    const replies = await Promise.all(
      Array.from({ length: 22 }, () => upload(h.officer, 'auditItem', item.id)),
    );
    expect(replies.filter(({ body }) => body.code === 'tooManyPhotos')).toHaveLength(2);
    expect((await h.officer.get(`/audit-items/${item.id}`)).photoIds).toHaveLength(20);
  });

  it('is stored once when its upload is resent', async () => {
    const item = await newItem();
    const fields = { id: randomUUID(), ownerType: 'auditItem', ownerId: item.id };
    const key = { 'Idempotency-Key': randomUUID() };
    await h.officer.post('/attachments', form(fields, jpeg), key);
    await h.officer.post('/attachments', form(fields, jpeg), key);
    expect((await h.officer.get(`/audit-items/${item.id}`)).photoIds).toEqual([fields.id]);
  });

  it('of a finding is seen by its action’s owner, who sees no other item’s', async () => {
    const { id, items } = await h.answeredAudit(['nonCompliant', 'compliant']);
    const [own, other] = await Promise.all(
      items.map(
        async (item: { id: string }) =>
          `/attachments/${(await upload(h.officer, 'auditItem', item.id)).body.id}`,
      ),
    );
    const sees = async (who: Client, path: string) => (await who.send('GET', `${path}/content`)).status;
    expect([
      await sees(h.staff, own),
      await sees(h.staff, other),
      await sees(h.engineer, own),
      await sees(h.manager, other),
    ]).toEqual([200, 403, 403, 200]);
    expect((await h.staff.send('DELETE', own)).status).toBe(403);
    await h.officer.verb(`/audits/${id}`, 'complete');
    expect((await h.officer.send('DELETE', own)).status).toBe(422);
  });

  it('given as evidence stays for good, through a later round too', async () => {
    const [{ id }] = (await h.answeredAudit(['nonCompliant'])).actions;
    const path = `/corrective-actions/${id}`;
    expect((await upload(h.officer, 'correctiveAction', id)).status).toBe(403);
    const evidence = `/attachments/${(await upload(h.staff, 'correctiveAction', id)).body.id}`;
    expect((await h.officer.send('DELETE', path)).body.code).toBe('actionHasEvidence');
    await h.staff.verb(path, 'submit', { evidenceNote: 'Done' });
    expect((await upload(h.staff, 'correctiveAction', id)).status).toBe(422);

    await h.manager.verb(path, 'reopen', { reason: 'Blurred' });
    expect((await h.staff.send('DELETE', evidence)).status).toBe(422);
    expect((await h.manager.send('GET', `${evidence}/content`)).status).toBe(200);
  });
});
