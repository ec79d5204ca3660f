import type { DocumentVersion, LibraryDocument } from '@hqms/domain/documents';
import { expect } from 'vitest';
import { documentWritesOf } from '../../app/src/services/documents/writes';
import { photoWritesOf } from '../../app/src/services/photos/writes';
import { documentsSet } from '../../app/src/services/workingSet/documents';
import { test } from './fixtures';
import type { Hospital } from './hospital';
import { deadZone, type Tablet } from './tablet';

const writes = (tablet: Tablet) => documentWritesOf(tablet.workspace);
const documentOn = (tablet: Tablet, id: string) =>
  tablet.workspace.records.get<LibraryDocument>('document', id)!;
const versionOn = (tablet: Tablet, id: string) =>
  tablet.workspace.records.get<DocumentVersion>('documentVersion', id)!;

async function pull(tablet: Tablet) {
  for (const prefetch of documentsSet) await prefetch(tablet.workspace);
}

async function submit(tablet: Tablet, hospital: Hospital, id: string) {
  tablet.device.picked.set('picker:page', hospital.photo);
  await photoWritesOf(tablet.workspace).attach({ type: 'documentVersion', id }, 'picker:page');
  await writes(tablet).submit(versionOn(tablet, id));
}

/** A document whose first version is in review. */
async function inReview(tablet: Tablet, hospital: Hospital) {
  const input = { folder: 'Safety', title: 'Fire plan', reviewDate: '2099-01-01' };
  const { id } = await writes(tablet).create(input, 'First');
  const v1 = tablet.workspace.records.children('documentVersion', id)[0]!.id;
  await submit(tablet, hospital, v1);
  expect(await tablet.push()).toBe('done');
  return { id, v1 };
}

test('two authors who each draft the next version offline both keep their pages', async ({
  hospital,
  ana,
  ben,
}) => {
  const { id, v1 } = await inReview(ana, hospital);
  await writes(ana).approve(versionOn(ana, v1));
  await ana.push();
  await pull(ben);
  for (const tablet of [ana, ben])
    await submit(tablet, hospital, (await writes(tablet).draft(id, 'Revised')).id);
  for (const tablet of [ana, ben]) await tablet.push();

  expect([...ana.queue, ...ben.queue]).toEqual([]);
  const versions = await hospital.list<DocumentVersion>('/document-versions', { documentId: id });
  expect(versions.map(({ number, status, fileIds }) => [number, status, fileIds.length])).toEqual([
    [3, 'inReview', 1],
    [2, 'inReview', 1],
    [1, 'approved', 1],
  ]);
});

test('an offline approval of a version that was changed meanwhile stops, with no Keep mine', async ({
  hospital,
  ana,
  ben,
}) => {
  const { id, v1 } = await inReview(ana, hospital);
  await pull(ben);
  await writes(ben).approve(versionOn(ben, v1));
  await writes(ana).reject(versionOn(ana, v1), 'A page is missing');
  await submit(ana, hospital, v1);
  await ana.push();

  expect(await ben.push()).toBe('conflict');
  expect(ben.queue[0]!.keepMine).toBeNull();
  expect(await hospital.get(`/documents/${id}`)).toMatchObject({ currentVersionId: null });
});

test('a late acknowledgement of v1 leaves v2 pending, and v2’s pages are then on the device', async ({
  hospital,
  ana,
  ben,
}) => {
  const { id, v1 } = await inReview(ana, hospital);
  await writes(ana).approve(versionOn(ana, v1));
  await ana.push();
  await pull(ben);
  await writes(ben).acknowledge(versionOn(ben, v1));
  const v2 = (await writes(ana).draft(id, 'Revised')).id;
  await submit(ana, hospital, v2);
  await writes(ana).approve(versionOn(ana, v2));
  await ana.push();
  await ben.push();
  await pull(ben);

  expect(await hospital.list('/acknowledgements')).toMatchObject([{ versionId: v1 }]);
  ben.network = deadZone;
  expect(documentOn(ben, id)).toMatchObject({ currentVersionId: v2, acknowledgedVersionId: null });
  expect(versionOn(ben, v1).status).toBe('obsolete');
  await expect(ben.workspace.photos.uri(versionOn(ben, v2).fileIds[0]!, 'full')).resolves.toBeTruthy();
});
