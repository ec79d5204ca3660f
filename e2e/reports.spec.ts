import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  button,
  choose,
  expect,
  expectAccessible,
  openTab,
  PHONE,
  picker,
  shown,
  signIn,
  test,
} from './support';

const DAY = 86_400_000;

test.use({ hospitalOptions: { now: '2025-01-01T09:00:00Z' } });

test('check 12: audit compliance for the last 90 days exports a row per audit', async ({
  page,
  hospital,
}) => {
  async function complete(daysAgo: number, results: string[], departmentId: string) {
    hospital.server.setNow(Date.now() - daysAgo * DAY);
    const { id } = await hospital.answeredAudit(results, results.length, { departmentId });
    return (await hospital.officer.verb(`/audits/${id}`, 'complete')).completedAt.slice(0, 10);
  }
  await complete(91, ['compliant'], hospital.ward.id);
  const earlier = await complete(
    40,
    ['compliant', 'compliant', 'compliant', 'nonCompliant'],
    hospital.ward.id,
  );
  const later = await complete(0, ['compliant'], hospital.pharmacy.id);

  await signIn(page, 'officer');
  await openTab(page, 'More');
  await button(page, /^Reports/).click();
  await expect(picker(page, 'Period')).toContainText('Last 90 days');
  await expect(page.getByRole('row', { name: 'Overall 2 87.5%' })).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    `\ufeffdate,department,score\r\n${earlier},Ward 4,75\r\n${later},Pharmacy,100\r\n`,
  );

  await choose(page, 'Period', 'Last 30 days');
  await expect(page.getByRole('row', { name: 'Overall 1 100.0%' })).toBeVisible();
  await page.getByRole('tab', { name: 'Complaint resolution' }).click();
  await expect(shown(page, 'No complaints were resolved in this period')).toBeVisible();
});

test('a report is exported offline, and its chart keeps the place of a week without audits', async ({
  page,
  hospital,
}) => {
  for (const daysAgo of [28, 21, 0]) {
    hospital.server.setNow(Date.now() - daysAgo * DAY);
    await hospital.officer.verb(`/audits/${(await hospital.answeredAudit(['compliant'])).id}`, 'complete');
  }
  await signIn(page, 'officer', 'reports');
  const points = button(page, /: 100\.0%$/);
  await expect(points).toHaveCount(3);
  const [first, second, third] = await points.evaluateAll((all) =>
    all.map((one) => one.getBoundingClientRect().x),
  );
  expect((third! - second!) / (second! - first!)).toBeCloseTo(3, 1);

  await page.context().setOffline(true);
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\ufeffdate,department,score\r\n([\d-]+,Ward 4,100\r\n){3}$/,
  );
});

test('a month that two departments share counts once in the overall row', async ({ page, hospital }) => {
  const { officer, staff, engineer, pharmacy, ward, admin } = hospital;
  hospital.server.setNow(Date.now());
  await admin.patch(`/users/${engineer.id}`, {
    version: (await admin.get(`/users/${engineer.id}`)).version,
    departmentIds: [pharmacy.id],
  });
  const { id: programId } = await officer.post('/training-programs', {
    title: 'Hand hygiene',
    validityMonths: 12,
    passMark: 80,
    questions: [{ text: 'Wash first?', options: ['No', 'Yes'], correctIndex: 1 }],
  });
  const dueDate = hospital.today();
  await officer.post('/training-assignments', { programId, dueDate, userIds: [staff.id, engineer.id] });

  await signIn(page, 'officer', 'reports');
  await page.getByRole('tab', { name: 'Training completion' }).click();
  for (const name of [ward.name, pharmacy.name, 'Overall']) {
    await expect(page.getByRole('row', { name: `${name} 1 0.0%` })).toBeVisible();
  }
});

test('a long heading keeps the columns in line on a phone', async ({ hospital, newDevice }) => {
  const pump = { assetTag: 'EQ-1', name: 'Pump', location: 'Bay 2', criticality: 'low' };
  await hospital.engineer.post('/equipment', { ...pump, commissionedAt: '2024-01-01' });
  const phone = await newDevice({ viewport: PHONE });
  await signIn(phone, 'engineer', 'settings');
  await phone.getByRole('radio', { name: 'Español' }).click();
  await openTab(phone, 'Más');
  await button(phone, /^Informes/).click();

  const edge = async (cell: Locator) => cell.evaluate((one) => Math.round(one.getBoundingClientRect().right));
  expect(await edge(phone.getByRole('columnheader', { name: 'Meses' }))).toBe(
    await edge(phone.getByRole('cell').nth(1)),
  );
});
