import { ACTION_STATUSES, actionListing } from '@hqms/domain/actions';
import { AUDIT_STATUSES, auditListing } from '@hqms/domain/audits';
import { addDays, localDay } from '@hqms/domain/calendar';
import { compareBy, matchesSearch } from '@hqms/domain/records';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHospital, type Hospital } from './support';

const timeZone = 'America/New_York';
const TODAY = '2026-03-10';

let h: Hospital;
afterAll(() => h.stop());
beforeAll(async () => {
  h = await startHospital({ timeZone, now: '2026-03-11T02:30:00Z' });
  for (let index = 0; index < 14; index += 1) {
    const title = ['Hygiène des mains', '100% stock_take', 'Fire safety'][index % 3];
    const plan = {
      title,
      departmentId: [h.ward, h.pharmacy][index % 2].id,
      scheduledDate: addDays(TODAY, (index % 5) - 2),
    };
    if (index < 4) {
      await h.planAudit(1, plan);
      continue;
    }
    const { id, items } = await h.startAudit(1, plan);
    await h.officer.patch(`/audit-items/${items[0].id}`, { version: 1, result: 'nonCompliant' });
    const owner = [h.staff, h.manager, h.engineer][index % 3];
    const action = await h.raiseAction(items[0].id, {
      ownerId: owner.id,
      dueDate: addDays(TODAY, (index % 4) * 4 - 4),
    });
    if (index > 5) await h.officer.verb(`/audits/${id}`, 'complete');
    if (index > 7) await owner.verb(`/corrective-actions/${action.id}`, 'submit', { evidenceNote: 'Done' });
    if (index > 10) await h.officer.verb(`/corrective-actions/${action.id}`, 'verify');
    if (index > 12) await h.officer.verb(`/audits/${id}`, 'close');
  }
});

async function everyPage(client, path, filter) {
  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}?${new URLSearchParams({ ...filter, limit: 3, cursor })}`);
    found.push(...page.items);
    cursor = page.nextCursor;
  }
  return found;
}

/** The server's SQL and the device's own filter must agree on what a list holds, in what order and how many. */
async function expectAgreement(path, listing, readers, fields) {
  const all = await everyPage(h.admin, path, {});
  const filters = fc
    .subarray(Object.keys(fields), { maxLength: 2 })
    .chain((names) => fc.record(Object.fromEntries(names.map((name) => [name, fields[name]]))));
  const property = fc.asyncProperty(fc.constantFrom(...readers), filters, async (reader, filter) => {
    const viewpoint = {
      actor: (await reader.get('/me')).membership,
      timeZone,
      today: localDay(h.server.clock().toISOString(), timeZone),
    };
    const expected = all
      .filter(
        (record) =>
          listing.matches(record, filter, viewpoint) && matchesSearch(listing.searchable(record), filter.q),
      )
      .sort(compareBy(listing.order(filter)));
    expect(await everyPage(reader, path, filter)).toEqual(expected);
    expect(await reader.get(`${path}/count?${new URLSearchParams(filter)}`)).toEqual({
      count: expected.length,
    });
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
}

const flags = (...names) => Object.fromEntries(names.map((name) => [name, fc.boolean()]));
const day = fc.integer({ min: -2, max: 2 }).map((offset) => addDays(TODAY, offset));
const q = fc.constantFrom('HYGIENE', '%', '_', '0% st', 'safety fire', "'", 'lock');

test('lists of audits', () =>
  expectAgreement('/audits', auditListing, [h.officer, h.manager], {
    ...{ q, from: day, to: day, completedFrom: day, completedTo: day },
    ...flags('open', 'late', 'readyToClose'),
    status: fc.constantFrom(...AUDIT_STATUSES),
    departmentId: fc.constantFrom(h.ward.id, h.pharmacy.id),
  }));

test('lists of actions', () =>
  expectAgreement('/corrective-actions', actionListing, [h.officer, h.manager, h.staff, h.engineer], {
    q,
    ...flags('open', 'overdue', 'dueSoon', 'owed', 'toVerify'),
    status: fc.constantFrom(...ACTION_STATUSES),
    ownerId: fc.constantFrom(h.staff.id, h.manager.id),
  }));
