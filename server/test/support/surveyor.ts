import { extractText } from 'unpdf';
import { form, type Client } from './client';
import { photo, type Hospital } from './hospital';

// PDF.js, which unpdf loads on first use, looks for a global that Node 20 lacks.
if (!('Iterator' in globalThis))
  Object.assign(globalThis, {
    Iterator: { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) },
  });

/** Each page's text, with each run of white space as one space. */
export async function pdfPages(pdf: Uint8Array) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export const pdfText = async (pdf: Uint8Array) => (await pdfPages(pdf)).join(' ');

let shade = 0;

/** Each photo differs from the last, since a PDF holds identical ones only once. */
export async function attach(client: Client, ownerType: string, ownerId: string, bytes?: Buffer) {
  return client.post(
    '/attachments',
    form({ ownerType, ownerId }, bytes ?? (await photo('jpeg', `rgb(${(shade += 40) % 256}, 150, 170)`))),
  );
}

export async function fix({ staff, officer }: Hospital, actionId: string, evidenceNote = 'Lock fitted') {
  await staff.verb(`/corrective-actions/${actionId}`, 'submit', { evidenceNote });
  return officer.verb(`/corrective-actions/${actionId}`, 'verify');
}

/** A completed audit with one finding, whose action was sent back once and then verified. Each step has a photo. */
export async function auditReadyToClose(hospital: Hospital, questions?: object[]) {
  const { officer, staff } = hospital;
  const audit = await hospital.answeredAudit(
    ['nonCompliant', 'compliant', 'compliant', 'compliant'],
    questions,
  );
  const [finding, passed] = audit.items;
  const actionId = audit.actions[0].id;
  const action = `/corrective-actions/${actionId}`;
  await officer.patch(`/audit-items/${finding.id}`, { version: 2, grade: 'major', note: 'Found open' });
  const photos = [
    await attach(officer, 'auditItem', finding.id),
    await attach(officer, 'auditItem', passed.id),
  ];
  await officer.verb(`/audits/${audit.id}`, 'complete', { conclusion: 'Sound, but for the fridge.' });
  photos.push(await attach(staff, 'correctiveAction', actionId));
  await staff.verb(action, 'submit', { evidenceNote: 'Sign put up' });
  await officer.verb(action, 'reopen', { reason: 'A sign is not a lock' });
  photos.push(await attach(staff, 'correctiveAction', actionId));
  await fix(hospital, actionId);
  return { path: `/audits/${audit.id}`, id: audit.id as string, finding, passed, actionId, action, photos };
}

export async function closedAudit(hospital: Hospital, questions?: object[]) {
  const ready = await auditReadyToClose(hospital, questions);
  const { fingerprint } = await hospital.officer.verb(ready.path, 'close');
  return { ...ready, fingerprint: fingerprint as string };
}
