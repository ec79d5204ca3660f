import { after, at, attach, by, ifOwn, listOf, on, withBody, type Cases, type Maker } from '../case';
import { MEMBERS, OVERSEERS, QUALITY, WARD_OVERSEERS, type Cast } from '../cast';

const VERSIONS = '/document-versions';

const newDocument = (h: Cast) => ({
  folder: 'Clinical/Medicines',
  title: 'Cold chain policy',
  reviewDate: h.today(),
  departmentId: h.ward.id,
});
const document: Maker = (h) => h.officer.post('/documents', newDocument(h));
const newVersion: Maker = async (h, owner) => ({
  documentId: (await document(h, owner)).id,
  changeNote: 'First issue',
});

export const draft: Maker = async (h, owner) => {
  const version = await h.officer.post(VERSIONS, await newVersion(h, owner));
  return { ...version, fileIds: [(await attach(h.officer, 'documentVersion', version.id)).id] };
};
const inReview = after(draft, 'officer', VERSIONS, 'submit');
export const approved = after(inReview, 'officer', VERSIONS, 'approve');

const published: Maker = async (h, owner) =>
  h.officer.get(`/documents/${(await approved(h, owner)).documentId}`);
const withdrawn = after(published, 'officer', '/documents', 'withdraw');

const newAcknowledgement: Maker = async (h, owner) => ({ versionId: (await approved(h, owner)).id });
export const acknowledgement: Maker = async (h, owner) =>
  owner.post('/acknowledgements', await newAcknowledgement(h, owner));

export const documentCases: Cases = {
  ...listOf('/documents', MEMBERS),
  'GET /document-folders': by(MEMBERS),
  'GET /documents/:id': [
    by(MEMBERS, at(published)),
    by(WARD_OVERSEERS, at(document), 'never approved'),
    by(WARD_OVERSEERS, at(withdrawn), 'withdrawn'),
  ],
  'POST /documents': [
    by(WARD_OVERSEERS, withBody(newDocument)),
    by(QUALITY, (h) => ({ body: { ...newDocument(h), departmentId: null } }), 'of no department'),
  ],
  'PATCH /documents/:id': [
    by(WARD_OVERSEERS, on(published, { title: 'Fridge policy' })),
    by(
      QUALITY,
      on(published, (h) => ({ departmentId: h.pharmacy.id })),
      'moving it to the pharmacy',
    ),
  ],
  'POST /documents/:id/withdraw': by(WARD_OVERSEERS, on(published)),

  ...listOf(VERSIONS, MEMBERS),
  'GET /document-versions/:id': [by(MEMBERS, at(approved)), by(WARD_OVERSEERS, at(inReview), 'in review')],
  'POST /document-versions': by(WARD_OVERSEERS, withBody(newVersion)),
  'PATCH /document-versions/:id': by(WARD_OVERSEERS, on(draft, { changeNote: 'Second thoughts' })),
  'POST /document-versions/:id/submit': by(WARD_OVERSEERS, on(draft)),
  'POST /document-versions/:id/approve': by(WARD_OVERSEERS, on(inReview)),
  'POST /document-versions/:id/reject': by(WARD_OVERSEERS, on(inReview, { reason: 'Page 1 is blurred' })),

  ...listOf('/acknowledgements', MEMBERS),
  'GET /acknowledgements/:id': [by(OVERSEERS, at(acknowledgement)), ifOwn(MEMBERS, at(acknowledgement))],
  'POST /acknowledgements': by(MEMBERS, withBody(newAcknowledgement)),
};
