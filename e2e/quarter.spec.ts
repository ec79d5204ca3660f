import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { pdfText } from '../server/test/support/surveyor';
import { addAction, answer, complete, row } from './round/steps';
import {
  addPhotos,
  button,
  dialog,
  expect,
  expectAccessible,
  photo,
  shown,
  signIn,
  test,
  textbox,
} from './support';

const [FRIDGE, KEYS, LOG, STOCK] = [
  'The fridge is locked',
  'Keys are held',
  'Temperature is logged',
  'Stock is in date',
];
const DAY = 86_400_000;

// The first round takes place twelve weeks ago, and the second today.
test.use({ hospitalOptions: { now: new Date(Date.now() - 84 * DAY).toISOString() } });

async function runRound(page: Page, failing: string[], note: string, action: string) {
  await button(page, 'Start audit').click();
  for (const question of [FRIDGE, KEYS, LOG, STOCK]) {
    await answer(page, question, failing.includes(question) ? 'Non-compliant' : 'Compliant');
    if (!failing.includes(question)) continue;
    await textbox(row(page, question), 'Note').fill(note);
    await addPhotos(page, row(page, question), await photo());
    await expect(button(row(page, question), /^Photo 1 of 1/)).toBeVisible();
    await addAction(page, question, action);
  }
  await complete(page);
}

async function submitEvidence(page: Page, note: string) {
  await textbox(page, 'What was done').fill(note);
  await button(page, 'Submit evidence').click();
  await expect(textbox(page, 'What was done')).toBeHidden();
}

async function download(page: Page, name: string) {
  const arriving = page.waitForEvent('download');
  await button(page, name).click();
  return readFile(await (await arriving).path());
}

test('a quarter on one ward, from the first round to the surveyor’s report', async ({
  page,
  hospital,
  newDevice,
}) => {
  const { officer, manager, server, standard } = hospital;
  const questions = [FRIDGE, KEYS, LOG, STOCK].map((question, index) => ({
    question,
    section: index < 2 ? 'Security' : 'Stock',
    clauseId: standard.clauses[0].id,
  }));
  const checklist = await officer.post('/checklists', {
    title: 'Storage',
    standardId: standard.id,
    questions,
  });
  const plan = () => hospital.planAudit(0, { questions: undefined, checklistId: checklist.id });
  async function settled(id: string, status: string) {
    await expect.poll(() => officer.get(`/audits/${id}`)).toMatchObject({ status });
    return officer.get(`/audits/${id}`);
  }

  await test.step('the first round finds two faults, which are fixed', async () => {
    const { id } = await plan();
    const tablet = await newDevice();
    await signIn(tablet, 'officer', `audits/${id}`);
    await runRound(tablet, [FRIDGE, LOG], 'Seen on the morning round', 'Remind the team');
    for (const action of (await settled(id, 'completed')).actions) {
      await manager.verb(`/corrective-actions/${action.id}`, 'submit', { evidenceNote: 'Team reminded' });
      await officer.verb(`/corrective-actions/${action.id}`, 'verify');
    }
    await tablet.close();
  });

  server.setNow(Date.now());
  const { id } = await plan();
  await signIn(page, 'officer', `audits/${id}`);
  await runRound(page, [FRIDGE], 'Open again at handover', 'Fit a self-locking latch');
  const actionId = (await settled(id, 'completed')).actions[0].id;

  await test.step('evidence is sent back once, and then verified', async () => {
    const phone = await newDevice();
    const stored = () => officer.get(`/corrective-actions/${actionId}`);
    await signIn(phone, 'manager', `actions/${actionId}`);
    await submitEvidence(phone, 'A sign is on the door');
    await expect.poll(stored).toMatchObject({ status: 'submitted' });
    await page.goto(`/app/actions/${actionId}`);
    await button(page, 'Reopen').click();
    await textbox(dialog(page), 'Reason').fill('A sign is not a lock');
    await button(dialog(page), 'Reopen').click();
    await expect.poll(stored).toMatchObject({ status: 'reopened' });
    await phone.reload();
    await submitEvidence(phone, 'Latch fitted and tested');
    await expect.poll(stored).toMatchObject({ status: 'submitted' });
    await page.reload();
    await button(page, 'Verify').click();
    await expect.poll(stored).toMatchObject({ status: 'verified' });
  });

  await page.goto(`/app/audits/${id}`);
  await expect(shown(page, /no action is waiting/)).toBeVisible();
  await button(page, 'Close audit').click();
  await button(dialog(page), 'Close audit').click();
  await expect(shown(page, 'Sealed and unchanged')).toBeVisible();
  const { fingerprint, items } = await settled(id, 'closed');

  await test.step('the report and the findings hold all of it', async () => {
    const report = await pdfText(await download(page, 'Report'));
    for (const words of [
      'Test Hospital',
      'Ward 4',
      '75.0%',
      'Previous audit: 50.0',
      'Repeat finding: failed 2 audits running',
      '3.1 · Medicines are stored securely.',
      'Open again at handover',
      'Fit a self-locking latch',
      'Evidence submitted by Max Manager A sign is on the door',
      'Sent back by Olga Officer A sign is not a lock',
      'Latch fitted and tested',
      'Verified by Olga Officer',
      fingerprint,
      FRIDGE,
      KEYS,
      LOG,
      STOCK,
    ])
      expect(report).toContain(words);
    expect(report).not.toContain('Draft');
    expect(String(await download(page, 'Findings CSV'))).toContain('Fit a self-locking latch,Max Manager');
  });

  await test.step('the history tells it in plain words', async () => {
    await button(page, 'History').click();
    for (const words of [
      'Olga Officer closed the audit',
      'Olga Officer reopened a corrective action',
      'Reason: A sign is not a lock',
    ])
      await expect(shown(page, words)).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('Insights marks the repeat, and its figures open their records', async () => {
    await page.goto('/app/audits?view=insights');
    await expect(button(page, /^62\.5%/)).toContainText('2 audits');
    await expect(button(page, 'Never audited: 1')).toBeVisible();
    await expectAccessible(page);
    await button(page, /Back after a verified fix/).click();
    await expect(button(page, /^Ward 4 · .*Medicines storage/)).toHaveCount(2);
    await button(page, /^Remind the team/).click();
    await expect(shown(page, 'Team reminded').first()).toBeVisible();
    await page.goto('/app/audits?view=insights');
    await button(page, /^62\.5%/).click();
    await expect(button(page, /^Medicines storage/)).toHaveCount(2);
  });

  await test.step('an answer changed in storage shows on the audit', async () => {
    await server.services.db
      .updateTable('auditItems')
      .set({ result: 'na' })
      .where('id', '=', items[1].id)
      .execute();
    await page.goto(`/app/audits/${id}`);
    await expect(shown(page, 'Changed after it was sealed')).toBeVisible();
  });
});
