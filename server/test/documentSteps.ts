import { form, photo, type Client } from './support';

export const newDocument = (by: Client, extra: object = {}) =>
  by.post('/documents', {
    folder: 'Clinical/Medicines',
    title: 'Cold chain policy',
    reviewDate: '2099-01-01',
    ...extra,
  });

export const addPage = async (by: Client, versionId: string, image?: Uint8Array) =>
  by.post(
    '/attachments',
    form({ ownerType: 'documentVersion', ownerId: versionId }, image ?? (await photo())),
  );

/** A version with one page, taken through `verbs`. */
export async function newVersion(
  by: Client,
  documentId: string,
  verbs: string[] = [],
  changeNote = 'Revised',
) {
  const { id } = await by.post('/document-versions', { documentId, changeNote });
  await addPage(by, id);
  for (const verb of verbs) await by.verb(`/document-versions/${id}`, verb);
  return by.get(`/document-versions/${id}`);
}

/** A document whose first version is approved. */
export async function approvedDocument(by: Client, extra: object = {}) {
  const { id } = await newDocument(by, extra);
  await newVersion(by, id, ['submit', 'approve'], 'First issue');
  return by.get(`/documents/${id}`);
}
