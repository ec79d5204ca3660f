import { screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { press, renderSignedIn, type, withHospital } from './renderApp';

const hospital = withHospital();

const post = (path: string, body: object) => hospital.call('officer.post', path, body);

/** The presets replace `FormData`, so the upload is written out. */
async function addPage(ownerId: string) {
  const { accessToken } = await post('/auth/session', {
    identity: 'officer@example.org',
    password: hospital.password,
  });
  const part = (name: string) => `--part\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
  const upload = request(`${hospital.url}/attachments`, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'multipart/form-data; boundary=part' },
  });
  upload.write(
    `${part('ownerType')}documentVersion\r\n${part('ownerId')}${ownerId}\r\n${part('file; filename=page')}`,
  );
  upload.write(readFileSync(join(__dirname, '../assets/icon.png')));
  const [reply] = await once(upload.end('\r\n--part--\r\n'), 'response');
  await reply.toArray();
}

test('a manager adds a document, which cannot be submitted without a page', async () => {
  await renderSignedIn(hospital, 'manager', 'documents');
  await press('New document');
  await type('Title', 'Bedside handover');
  await type('Folder', 'Clinical/Ward 4');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Add page' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  await waitFor(async () =>
    expect((await hospital.call('officer.get', '/document-versions')).items).toMatchObject([
      { number: 1, status: 'draft' },
    ]),
  );
});

test('a staff member reads a document’s pages and acknowledges it', async () => {
  const { id } = await post('/documents', { folder: 'Safety', title: 'Fire plan', reviewDate: '2099-01-01' });
  const { id: versionId } = await post('/document-versions', { documentId: id, changeNote: 'First' });
  await addPage(versionId);
  for (const verb of ['submit', 'approve'])
    await hospital.call('officer.verb', `/document-versions/${versionId}`, verb);
  await renderSignedIn(hospital, 'staff', `documents/${id}`);
  await press('Read');
  await press('Zoom in');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  await press('Close');
  await press('Acknowledge');

  await waitFor(async () =>
    expect((await hospital.call('staff.get', '/acknowledgements')).items).toMatchObject([{ versionId }]),
  );
});
