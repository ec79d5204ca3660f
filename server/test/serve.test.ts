import { once } from 'node:events';
import { readFile, rm, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { get } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { PASSWORD, signIn } from './support';
import { selfSigned } from './support/certificate';
import { hqms } from './support/command';
import { complaintFor } from './support/load';
import { hospitalForTest, processForTest, storageForTest } from './support/scoped';
import { attach } from './support/surveyor';

test('a certificate and its key serve HTTPS and nothing else', async () => {
  const storage = await storageForTest();
  const [{ cert, key }, other] = [
    selfSigned(storage.dataFolder, 'own'),
    selfSigned(storage.dataFolder, 'other'),
  ];
  const { url } = await processForTest(storage, ['--tls-cert', cert, '--tls-key', key]);
  const [response] = await once(get(`${url}/health`, { ca: await readFile(cert) }), 'response');
  expect(response.resume().statusCode).toBe(200);
  await expect(fetch(`${url.replace('https:', 'http:')}/health`)).rejects.toThrow();

  const refusal = async (...args) => (await hqms(storage, 'serve', '--port', '0', ...args)).stderr;
  expect(await refusal('--tls-cert', cert)).toContain('Give both');
  expect(await refusal('--tls-cert', cert, '--tls-key', other.key)).toContain(
    'a certificate and its own key',
  );
  expect(await refusal('--tls-cert', cert, '--tls-key', `${key}x`)).toContain(`${key}x does not exist`);
});

test('a connection that never begins its TLS handshake does not keep the server from stopping', async () => {
  const storage = await storageForTest();
  const { cert, key } = selfSigned(storage.dataFolder, 'own');
  const { url, stop } = await processForTest(storage, ['--tls-cert', cert, '--tls-key', key]);
  const silent = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => undefined);
  await once(silent.resume(), 'connect');
  // Connections are accepted in order, so the server now holds the silent one.
  const [response] = await once(get(`${url}/health`, { ca: await readFile(cert) }), 'response');
  response.resume();
  expect(await stop()).toMatchObject({ status: 0, stdout: expect.stringMatching(/Stopped\.\n$/) });
});

test('plain HTTP beyond loopback must be asked for by name', async () => {
  // A file where the folder should be stops the command just past that check, so it never listens.
  const storage = { dataFolder: join(import.meta.filename, 'data') };
  expect((await hqms(storage, 'serve', '--host', '0.0.0.0')).stderr).toContain('--allow-plain-http');
  expect((await hqms(storage, 'serve', '--host', '0.0.0.0', '--allow-plain-http')).stderr).toContain(
    'ENOTDIR',
  );
});

test('replies and refusals carry the security headers, and the database is private', async () => {
  const storage = await storageForTest('');
  const { url } = await processForTest(storage);
  for (const path of ['/health', '/audits', '/app/', '/nowhere']) {
    const { headers } = await fetch(url + path, { headers: { origin: 'https://elsewhere.example' } });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(/default-src 'self'.*script-src 'self';/),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  }
  expect((await stat(join(storage.dataFolder, 'hqms.sqlite'))).mode & 0o777).toBe(0o600);
});

test('a server says so when its folder lacks the photos that the records name', async () => {
  const { server, officer, startAudit } = await hospitalForTest();
  await attach(officer, 'auditItem', (await startAudit()).items[0].id);
  const run = async () => (await processForTest(server.storage)).stop();
  expect(await run()).toMatchObject({ status: 0, stderr: '' });
  await rm(server.services.photos.root, { recursive: true });
  expect(await run()).toMatchObject({ status: 0, stderr: expect.stringMatching(/missing from .*--data/) });
});

test.each(['SIGTERM', 'SIGINT'] as const)(
  '%s lets a request in hand finish, and then ends well',
  async (signal) => {
    const hospital = await hospitalForTest();
    const server = await processForTest(hospital.server.storage);
    const headers = {
      authorization: `Bearer ${hospital.officer.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const slow = request(`${server.url}/complaints`, { method: 'POST', headers });
    await once(slow, 'continue');

    const ended = server.stop(signal);
    const isListening = () =>
      fetch(`${server.url}/health`).then(
        () => true,
        () => false,
      );
    await expect.poll(isListening, { timeout: 8_000 }).toBe(false);
    const [response] = await once(slow.end(JSON.stringify(complaintFor(hospital))), 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await ended).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/Stopped\.\n$/),
      stderr: '',
    });
    expect((await hospital.officer.get('/complaints')).items).toHaveLength(1);
  },
);

test('the log names a fault, and holds no token, password or patient’s words', async () => {
  const hospital = await hospitalForTest();
  const { db } = hospital.server.services;
  const server = await processForTest(hospital.server.storage);
  const officer = server.as(hospital.officer);
  await signIn(officer);
  const complaint = { ...complaintFor(hospital, 'Quillfeather fell'), patientRef: 'MRN-77120' };
  await officer.post('/complaints', complaint);
  await officer.get('/complaints?q=Quillfeather');
  await officer.send('GET', '/nowhere/Quillfeather/%zz');
  await officer.send('POST', '/complaints', { ...complaint, channel: 'Quillfeather' });
  await officer.send('POST', '/auth/session', { identity: officer.identity, password: 'Quillfeather-guess' });

  // A fault in the database, whose own report quotes the row on PostgreSQL.
  await sql`alter table complaints add column broken integer default 1 check (broken = 1 and reference like '%1')`.execute(
    db,
  );
  expect((await officer.send('POST', '/complaints', complaint)).status).toBe(500);
  // A fault in reading a stored value, which the parser's message quotes.
  await db.updateTable('standards').set({ clauses: 'Quillfeather' }).execute();
  expect((await officer.send('GET', `/standards/${hospital.standard.id}`)).status).toBe(500);

  const { stdout, stderr } = await server.stop();
  expect(stdout).toContain('"route":"/complaints"');
  for (const secret of ['Quillfeather', 'MRN-77120', PASSWORD, officer.accessToken, officer.refreshToken])
    expect(stdout + stderr).not.toContain(secret);
});
