import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ROUTES } from '../../src/http/routes';
import { keyOf, send } from './case';
import { CASES, ROUTE_CASES } from './cases';
import { EVERYONE, MEMBERS, startCast, type Cast } from './cast';
import { LISTS, wholeList } from './crawl';
import { photoFiles, watchStore } from './stored';

let h: Cast;
let stored;
beforeAll(async () => {
  h = await startCast();
  stored = await watchStore(h);
});
afterAll(() => h.stop());

test('every route says who may call it', () => {
  expect([...new Set(ROUTE_CASES.map(({ route }) => keyOf(route)))].sort()).toEqual(ROUTES.map(keyOf).sort());
  expect(Object.keys(CASES).sort()).toEqual(ROUTES.map(keyOf).sort());
});

test.each(ROUTE_CASES.map((one) => [one.name, one]))('%s', async (_, { route, may, own, prepare }) => {
  const isRead = route.method === 'GET';
  const state = async () => (isRead ? null : [await stored(), route.upload && (await photoFiles(h))]);
  const statusFor = (who) => (may.includes(who) ? (route.status ?? 200) : who === 'stranger' ? 401 : 403);
  const refusedFirst = EVERYONE.toSorted((a, b) => may.includes(a) - may.includes(b));

  let request;
  for (const who of refusedFirst) {
    // Only a member can come to own a record, but anyone has a sign-in of their own.
    const isOwner = own && (MEMBERS.includes(who) || route.access);
    if (isOwner || !request) request = await prepare(h, isOwner ? h[who] : h.bystander);
    const before = may.includes(who) ? null : await state();
    const { status, body } = await send(h[who], route, request);
    expect(status, `${who}: ${body?.code} ${JSON.stringify(body?.fields)}`).toBe(statusFor(who));
    if (may.includes(who)) {
      if (!isRead) request = undefined;
    } else {
      expect(Object.keys(body).sort()).toEqual(['code', 'message']);
      expect(await state(), who).toEqual(before);
    }
  }
});

describe('among all the records that those requests made', () => {
  const isQuality = (me) => me.role === 'admin' || me.role === 'qualityOfficer';
  const oversees = (record, me) =>
    isQuality(me) || (me.role === 'manager' && me.departmentIds.includes(record.departmentId));
  const isOverseer = (me) => isQuality(me) || me.role === 'manager';
  const isEngineer = (me) => me.role === 'engineer';
  const MAINTENANCE = ['equipment', 'maintenanceSchedule', 'workOrder'];
  const all = () => true;

  let people;
  let assignments;
  beforeAll(async () => {
    people = await wholeList(h.admin, '/users');
    assignments = await wholeList(h.admin, '/training-assignments');
  });

  const MAY_READ = {
    '/departments': all,
    '/people': all,
    '/users': all,
    '/standards': all,
    '/checklists': all,
    '/equipment': all,
    '/maintenance-schedules': all,
    '/audits': oversees,
    '/audit-items': oversees,
    '/corrective-actions': (one, me) =>
      oversees(one, me) || one.ownerId === me.userId || (isEngineer(me) && one.sourceType === 'workOrder'),
    '/documents': (one, me) => oversees(one, me) || one.status === 'approved',
    '/document-versions': (one, me) => oversees(one, me) || one.status === 'approved',
    '/acknowledgements': (one, me) => isOverseer(me) || one.userId === me.userId,
    '/training-programs': (one, me) =>
      isOverseer(me) ||
      assignments.some(({ programId, userId }) => programId === one.id && userId === me.userId),
    '/training-assignments': ({ userId }, me) =>
      isQuality(me) ||
      userId === me.userId ||
      people
        .find(({ id }) => id === userId)
        .departmentIds.some((departmentId) => oversees({ departmentId }, me)),
    '/complaints': (one, me) => oversees(one, me) || one.raisedById === me.userId,
    '/work-orders': (one, me) => oversees(one, me) || isEngineer(me) || one.requestedById === me.userId,
    '/audit-logs': (one, me) => oversees(one, me) || (isEngineer(me) && MAINTENANCE.includes(one.entity)),
  };

  test.each([...LISTS, '/audit-logs'])('%s lists just those that each role may read', async (path) => {
    const everything = await wholeList(h.admin, path);
    expect(everything).not.toEqual([]);
    const ids = (records) => records.map(({ id }) => id);
    for (const who of [CASES[`GET ${path}`]].flat()[0].may) {
      const { membership } = await h[who].get('/me');
      const expected = ids(everything.filter((record) => MAY_READ[path](record, membership)));
      expect(ids(await wholeList(h[who], path)), who).toEqual(expected);
      if (LISTS.includes(path)) expect(await h[who].get(`${path}/count`)).toEqual({ count: expected.length });
    }
  });
});
