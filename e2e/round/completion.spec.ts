import { fix } from '../../server/test/support/surveyor';
import { button, dialog, expect, expectAccessible, PHONE, shown, signIn, test, textbox } from '../support';
import { addAction, answer, complete, inSections, option, row } from './steps';

test('acceptance check 2: completing an audit', async ({ page, hospital }) => {
  const { officer, manager } = hospital;
  const { id } = await hospital.planAudit(4);
  const stored = () => officer.get(`/audits/${id}`);
  await signIn(page, 'officer', `audits/${id}`);
  await button(page, 'Start audit').click();
  for (const question of [1, 2, 3]) await answer(page, question, 'Compliant');
  await answer(page, 4, 'Non-compliant');
  await expectAccessible(page);
  await addAction(page, 4, 'Fit a lock');

  await button(page, 'Complete').click();
  await expect(dialog(page)).toContainText('75.0');
  await textbox(dialog(page), 'Conclusion').fill('Sound, but for the fridge.');
  await button(dialog(page), 'Complete audit').click();

  await expect(shown(page, '1 action must be verified before this audit can close.')).toBeVisible();
  await expect(shown(page, '75.0').first()).toBeVisible();
  await expect(button(page, 'Close audit')).toBeDisabled();
  await expect
    .poll(stored)
    .toMatchObject({ status: 'completed', score: 75, conclusion: 'Sound, but for the fridge.' });

  const action = `/corrective-actions/${(await stored()).actions[0].id}`;
  await manager.verb(action, 'submit', { evidenceNote: 'Lock fitted' });
  await page.reload();
  await expect(shown(page, 'To verify')).toBeVisible();
  await expect(button(page, 'Close audit')).toBeDisabled();

  await officer.verb(action, 'verify');
  await page.reload();
  await button(page, 'Close audit').click();
  await button(dialog(page), 'Close audit').click();
  await expect(shown(page, /^Closed by Olga Officer/)).toBeVisible();
  await expect.poll(stored).toMatchObject({ status: 'closed', closedById: officer.id });
  await expectAccessible(page);
});

test('acceptance check 3: pending items block completion', async ({ page, hospital }) => {
  const { id, items } = await hospital.startAudit(inSections(40, 10));
  for (const item of items.filter((_: unknown, index: number) => index !== 33)) {
    await hospital.officer.patch(`/audit-items/${item.id}`, { version: 1, result: 'compliant' });
  }
  await signIn(page, 'officer', `audits/${id}/round`);
  await expect(row(page, 1)).toBeVisible();
  await expect(row(page, 34)).toBeHidden();

  await button(page, 'Complete').click();
  await expect(shown(page, 'Cannot complete yet: 1 item pending')).toBeVisible();
  await expect(row(page, 34).getByText('Needs an answer')).toBeInViewport();
  await expect(page.getByText('Needs an answer')).toHaveCount(1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await hospital.officer.get(`/audits/${id}`)).status).toBe('inProgress');

  await answer(page, 34, 'Non-compliant');
  await button(page, 'Complete').click();
  await expect(shown(page, 'Cannot complete yet: 1 finding needs an action')).toBeVisible();
  await expect(row(page, 34).getByText('Needs a corrective action')).toBeInViewport();
});

test('a round of 60 items with three findings takes at most 75 taps', async ({ page, hospital }) => {
  const { id } = await hospital.planAudit(inSections(60, 12));
  await signIn(page, 'officer', `audits/${id}`);
  let taps = 0;
  await page.exposeFunction('countTap', () => (taps += 1));
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await button(page, 'Start audit').click();
  for (let question = 1; question <= 60; question += 1) {
    const isFinding = [7, 30, 52].includes(question);
    await row(page, question).evaluate((card) => card.scrollIntoView({ block: 'center' }));
    await answer(page, question, isFinding ? 'Non-compliant' : 'Compliant');
    if (isFinding) await addAction(page, question, `Put ${question} right`);
  }
  await complete(page);

  await expect
    .poll(() => hospital.officer.get(`/audits/${id}`))
    .toMatchObject({ status: 'completed', score: 95, actionCount: 3 });
  expect(taps).toBeGreaterThan(60);
  expect(taps).toBeLessThanOrEqual(75);
});

test('reopening and cancelling each need a reason', async ({ page, hospital }) => {
  const { id } = await hospital.answeredAudit(['compliant', 'na']);
  const stored = () => hospital.officer.get(`/audits/${id}`);
  await hospital.officer.verb(`/audits/${id}`, 'complete');
  await signIn(page, 'officer', `audits/${id}`);

  await button(page, 'Reopen audit').click();
  await button(dialog(page), 'Reopen audit').click();
  await expect(dialog(page).getByRole('alert').first()).toBeVisible();
  await textbox(dialog(page), 'Reason').fill('Wrong ward');
  await button(dialog(page), 'Reopen audit').click();
  await expect(button(page, 'Continue audit')).toBeVisible();
  await expect.poll(stored).toMatchObject({ status: 'inProgress', score: null });

  await button(page, 'Cancel audit').click();
  await textbox(dialog(page), 'Reason').fill('Ward shut for works');
  await button(dialog(page), 'Cancel audit').click();
  await expect(button(page, 'View checklist')).toBeVisible();
  await expect.poll(stored).toMatchObject({ status: 'cancelled', cancelReason: 'Ward shut for works' });
});

test('a manager reads the checklist and can change nothing', async ({ page, hospital }) => {
  const { id } = await hospital.answeredAudit(['nonCompliant', 'compliant']);
  await signIn(page, 'manager', `audits/${id}`);
  await button(page, 'View checklist').click();
  await expect(row(page, 1)).toContainText('Fit a lock');
  await expect(row(page, 2)).toContainText('Compliant');
  await expect(option(page, 2, 'N/A')).toHaveCount(0);
  await expect(button(page, 'Complete')).toHaveCount(0);
  await expect(button(page, 'Add photo')).toHaveCount(0);
});

test('the last item is brought clear of the dock when it is in the way', async ({ page, hospital }) => {
  const { id, items } = await hospital.startAudit(inSections(20, 10));
  for (const item of items.slice(0, -1)) {
    await hospital.officer.patch(`/audit-items/${item.id}`, { version: 1, result: 'compliant' });
  }
  await page.setViewportSize(PHONE);
  await signIn(page, 'officer', `audits/${id}/round`);
  await button(page, 'Complete').click();
  await expect
    .poll(async () => {
      const last = (await row(page, 20).boundingBox())!;
      return (await shown(page, /^Cannot complete yet/).boundingBox())!.y - (last.y + last.height);
    })
    .toBeGreaterThan(0);
});

test('the actions that block Close come first, and then Close itself', async ({ page, hospital }) => {
  const { id, items, actions } = await hospital.answeredAudit(Array(6).fill('nonCompliant'));
  await hospital.officer.verb(`/audits/${id}`, 'complete');
  const last = actions.find((action: { sourceId: string }) => action.sourceId === items[5].id);
  for (const action of actions) if (action !== last) await fix(hospital, action.id);
  await signIn(page, 'officer', `audits/${id}`);
  await expect(button(page, /^Question \d/).first()).toContainText('Question 6');

  await fix(hospital, last.id);
  await page.reload();
  await expect(button(page, 'Close audit')).toBeEnabled();
  await expect(button(page, 'Close audit')).toBeInViewport();
});

test('the summary leaves out a previous audit that had no score', async ({ page, hospital }) => {
  const first = await hospital.answeredAudit(['na']);
  await hospital.officer.verb(`/audits/${first.id}`, 'complete');
  const { id } = await hospital.answeredAudit(
    ['compliant'],
    [{ id: first.questions[0].id, question: 'Again' }],
  );
  await signIn(page, 'officer', `audits/${id}/round`);
  await button(page, 'Complete').click();
  await expect(dialog(page)).toContainText('100.0score');
});

test('offline on a phone, a new action is legible, and keeps its audit from being ready to close', async ({
  page,
  context,
  hospital,
}) => {
  await hospital.startAudit(1);
  await page.setViewportSize(PHONE);
  await signIn(page, 'officer');
  await button(page, /^Medicines storage/).click();
  await expect(row(page, 1)).toBeVisible();
  await context.setOffline(true);
  await answer(page, 1, 'Non-compliant');
  await addAction(page, 1, 'Fit a self-closing lock');
  await expect(row(page, 1)).toContainText('Waiting to send');
  expect((await row(page, 1).getByText('Fit a self-closing lock').boundingBox())!.width).toBeGreaterThan(150);

  await complete(page);
  await expect(shown(page, /^1 action must be verified/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'My work')).toBeVisible();
  await expect(shown(page, 'Ready to close')).toHaveCount(0);
  await expect(button(page, /^Medicines storage/)).toHaveCount(0);
});
