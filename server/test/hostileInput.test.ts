import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROUTES } from '../src/http/routes';
import { form, photo, startHospital, type Hospital } from './support';

let h: Hospital;
const ids: Record<string, string> = {};

afterAll(() => h.stop());
beforeAll(async () => {
  h = await startHospital();
  const audit = await h.answeredAudit(['nonCompliant', 'pending']);
  const checklist = await h.admin.post('/checklists', {
    title: 'Round',
    standardId: h.standard.id,
    questions: [{ question: 'Clean?' }],
  });
  Object.assign(ids, {
    audits: audit.id,
    'audit-items': audit.items[0].id,
    'corrective-actions': audit.actions[0].id,
    standards: h.standard.id,
    checklists: checklist.id,
    departments: h.pharmacy.id,
    users: h.engineer.id,
  });
});

const ODD = [
  null,
  '',
  ' ',
  '\u0000',
  '\ud800',
  "'; drop table audits; --",
  '__proto__',
  'x'.repeat(10_001),
  -1,
  1.5,
  2 ** 53,
  true,
  [],
  [null],
  {},
  { toString: 1 },
];

/** Mostly values that fit the field, so that requests get past validation and into the rules. */
function valueFor(described) {
  const { type, oneOf, meta, fields, innerType } = described;
  const fitting = () => {
    if (oneOf.length > 0) return fc.constantFrom(...oneOf);
    if (fields) return objectFor(described);
    if (innerType) return fc.array(valueFor(innerType), { maxLength: 3 });
    if (type === 'boolean') return fc.boolean();
    if (type === 'number') return fc.constantFrom(1, 2, meta.minimum, meta.maximum);
    if (meta?.format === 'uuid') return fc.constantFrom(h.officer.id, h.ward.id, ...Object.values(ids));
    if (meta?.format === 'date') return fc.constantFrom(h.today(), '1900-01-01', '2999-12-31');
    if (meta?.format === 'date-time')
      return fc.constantFrom(`${h.today()}T00:00:00Z`, '1900-01-01T00:00+14:00', '2999-12-31T23:59:59Z');
    return fc.string({ unit: 'grapheme', minLength: 3 });
  };
  return fc.oneof({ weight: 12, arbitrary: fitting() }, { weight: 1, arbitrary: fc.constantFrom(...ODD) });
}

function objectFor({ fields }) {
  const entries = Object.entries(fields);
  const requiredKeys = entries.filter(([, one]) => !one.optional).map(([name]) => name);
  return fc.record(Object.fromEntries(entries.map(([name, one]) => [name, valueFor(one)])), { requiredKeys });
}

const asQuery = (values) =>
  new URLSearchParams(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.slice(0, 500) : JSON.stringify(value),
    ]),
  );

test.each(
  ROUTES.filter((route) => !route.upload && !(route.method === 'DELETE' && route.access)).map((route) => [
    route.method,
    route.path,
    route,
  ]),
)('%s %s answers odd values without a fault', async (method, path, route) => {
  const known = ids[path.split('/')[1]] ?? ids.audits;
  const id = fc.oneof(
    { weight: 8, arbitrary: fc.constant(known) },
    { weight: 1, arbitrary: fc.constantFrom('%00', '%ff', 'x', h.ward.id) },
  );
  const input = (schema) => (schema ? objectFor(schema.describe()) : fc.constant(undefined));
  const property = fc.asyncProperty(id, input(route.query), input(route.body), async (id, query, body) => {
    const reply = await h.admin.send(method, `${path.replace(':id', id)}?${asQuery(query ?? {})}`, body);
    expect(reply.status).toBeLessThan(500);
    if (reply.status >= 400)
      expect(reply.body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  });
  await fc.assert(property, { seed: 7, numRuns: route.query || route.body ? 25 : 5 });
});

test.each(['jpeg', 'png'])('a damaged %s is stored or refused, never a fault', async (format) => {
  const whole = await photo(format, '#336699', 64, 64);
  const { items } = await h.startAudit(1);
  const damage = fc.record({ at: fc.nat(whole.length - 1), byte: fc.nat(255), cut: fc.boolean() });
  const property = fc.asyncProperty(damage, async ({ at, byte, cut }) => {
    const bytes = cut ? whole.subarray(0, at) : Buffer.from(whole).fill(byte, at, at + 1);
    const reply = await h.officer.send(
      'POST',
      '/attachments',
      form({ ownerType: 'auditItem', ownerId: items[0].id }, bytes),
    );
    expect([201, 413, 415, 422]).toContain(reply.status);
  });
  await fc.assert(property, { seed: 7, numRuns: 40 });
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await h.staff.get('/openapi.json');
  for (const { method, path } of ROUTES)
    expect(paths[path.replace(':id', '{id}')]).toHaveProperty(method.toLowerCase());
  const { required, properties } = paths['/audits'].post.requestBody.content['application/json'].schema;
  expect(required).toContain('scheduledDate');
  expect(properties.questions.items.properties.section.type).toEqual(['string', 'null']);
});
