import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { AREAS } from '../../src/http/areas';
import { ROUTES } from '../../src/http/routes';
import { keyOf, send } from './case';
import { ROUTE_CASES } from './cases';
import { startCast, type Cast } from './cast';
import { asText, damaged, damageTo, ODD_TEXT, RUNS } from './oddValues';
import { watchStore } from './stored';

let h: Cast;
let stored;
let ids;
afterAll(() => h.stop());
beforeAll(async () => {
  h = await startCast();
  stored = await watchStore(h);
  const audit = await h.answeredAudit(['nonCompliant']);
  const people = [h.officer, h.staff, h.engineer, h.leaver];
  const records = [h.ward, h.pharmacy, h.standard, h.standard.clauses[0], audit, ...audit.items];
  ids = [...people, ...records].map(({ id }) => id);
});

const SAMPLES = ROUTES.flatMap(
  (route) => ROUTE_CASES.find((one) => one.route === route && one.may.length > 0) ?? [],
).map((sample) => [keyOf(sample.route), sample]);

test('every route has a valid request to start from', () => {
  expect(SAMPLES.map(([name]) => name)).toEqual(ROUTES.map(keyOf));
});

function expectAnswer({ status, body }) {
  expect(status, body?.message).toBeLessThan(500);
  if (status >= 400) expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  if (body?.code === 'invalid') expect(body.fields).not.toEqual({});
}

/** Sends the route's valid request with one change at a time, on new records whenever it has used up the last. */
function trialsOf({ route, may, own, prepare }) {
  const client = h[may[0]];
  const isRead = route.method === 'GET';
  let request;
  let before;
  return async (change, headers?) => {
    if (!request) {
      request = await prepare(h, own ? client : h.bystander);
      before = isRead || (await stored());
    }
    const reply = await send(client, route, { ...request, ...change(request) }, headers);
    expectAnswer(reply);
    if (isRead) return;
    if (reply.status < 400) request = undefined;
    else expect(await stored()).toEqual(before);
  };
}

const check = (arbitrary, numRuns, predicate, path) =>
  fc.assert(fc.asyncProperty(fc.noBias(arbitrary), predicate), {
    // Each route has a seed of its own, so that between them they try far more values.
    seed: [...path].reduce((sum, letter) => sum + letter.charCodeAt(0), 0),
    numRuns,
    endOnFailure: true,
  });

test.each(SAMPLES.filter(([, { route }]) => route.body))(
  '%s takes or refuses one odd field in a valid body',
  (name, sample) => {
    const { body, upload } = sample.route;
    const trial = trialsOf(sample);
    const encode = upload ? asText : (value) => value;
    const attempt = (damage) => trial((request) => ({ body: encode(damaged(request.body, damage)) }));
    return check(damageTo(body.describe(), ids), RUNS, attempt, name);
  },
);

test.each(SAMPLES.filter(([, { route }]) => route.query))('%s answers an odd query', (name, sample) => {
  const trial = trialsOf(sample);
  const attempt = (damage) => trial((request) => ({ query: asText(damaged(request.query, damage)) }));
  const isSlow = sample.route.path.endsWith('.pdf');
  return check(damageTo(sample.route.query.describe(), ids), isSlow ? 3 : RUNS / 2, attempt, name);
});

test.each(SAMPLES.filter(([, { route }]) => route.path.includes(':id')))(
  '%s answers an odd id',
  async (_, { route }) => {
    const odd = ['%00', '%ff', '%', '..%2f..', '__proto__', 'x'.repeat(500), h.leaver.id.slice(1)];
    const body = route.body && { version: 1 };
    for (const id of odd) {
      const reply = await send(h.admin, route, { id, body });
      expectAnswer(reply);
      expect([400, 404], id).toContain(reply.status);
    }
  },
);

const HEADER_TEXT = ODD_TEXT.filter((text) => /^[ -~]*$/.test(text));
const oddHeader = fc.oneof(
  fc.record({ 'occurred-at': fc.constantFrom('1900-01-01T00:00+14:00', '2999-12-31T23:59-14:59') }),
  fc.record({
    'content-type': fc.constantFrom('text/xml', 'multipart/form-data', 'application/json; charset=x'),
  }),
  fc.dictionary(
    fc.constantFrom(
      'idempotency-key',
      'occurred-at',
      'background',
      'content-encoding',
      'accept-encoding',
      'range',
    ),
    fc.constantFrom(...HEADER_TEXT),
    { minKeys: 1, maxKeys: 1 },
  ),
);

test.each(SAMPLES)('%s answers an odd header', (name, sample) => {
  const trial = trialsOf(sample);
  return check(oddHeader, Math.ceil(RUNS / 10), (headers) => trial(() => ({}), headers), name);
});

test.each(['Bearer', 'Bearer a b', 'Basic YTpi', `Bearer ${'x'.repeat(8_000)}`, "Bearer '--"])(
  'an odd token (%#) is no sign-in',
  async (authorization) => {
    expect((await h.stranger.send('GET', '/me', undefined, { authorization })).status).toBe(401);
  },
);

test.each([
  '{',
  '{"name":"a"}}',
  '{"__proto__":{"role":"admin"}}',
  '\ufeff\ufeff{}',
  Buffer.from([0xff, 0xfe]),
])('broken JSON (%#) is unreadable', async (body) => {
  const headers = { authorization: `Bearer ${h.admin.accessToken}`, 'content-type': 'application/json' };
  const response = await fetch(`${h.url}/departments`, { method: 'POST', headers, body });
  expect([response.status, (await response.json()).code]).toEqual([400, 'unreadable']);
});

test('whatever those requests stored can still be listed, reported and worked on by the hourly tasks', async () => {
  const lists = ROUTES.filter(({ method, path }) => method === 'GET' && !path.includes(':id'));
  const wide = { limit: '500', from: '1900-01-01', to: '2999-12-31' };
  for (const route of lists) {
    const { query } = await ROUTE_CASES.find((one) => one.route === route).prepare(h, h.bystander);
    const taken = Object.entries(wide).filter(([name]) => route.query?.fields[name]);
    const reply = await send(h.admin, route, { query: { ...query, ...Object.fromEntries(taken) } });
    expect(reply.status, route.path).toBe(200);
  }
  for (const task of AREAS.flatMap(({ tasks }) => tasks ?? [])) await task(h.server.services);
});
