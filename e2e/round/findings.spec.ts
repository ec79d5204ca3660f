import { addDays } from '@hqms/domain/calendar';
import { closedAudit } from '../../server/test/support/surveyor';
import { addPhotos, button, dialog, expect, PHONE, photo, shown, signIn, test, textbox } from '../support';
import { addAction, answer, inSections, option, row } from './steps';

test('an action goes to the manager, due by the grade, and is withdrawn with its answer', async ({
  page,
  hospital,
}) => {
  const { id } = await hospital.startAudit(2);
  const stored = () => hospital.officer.get(`/audits/${id}`);
  await signIn(page, 'officer', `audits/${id}/round`);
  await answer(page, 1, 'Non-compliant');
  await answer(page, 1, 'Major');
  await addAction(page, 1, 'Fit a lock');
  await button(row(page, 1), 'Another action').click();
  await addAction(page, 1, 'Brief the night staff');
  const suggested = { ownerId: hospital.manager.id, dueDate: addDays(hospital.today(), 14) };
  await expect.poll(stored).toMatchObject({ actions: [suggested, suggested] });

  await option(page, 1, 'Compliant').click();
  await button(dialog(page), 'Cancel').click();
  await expect(option(page, 1, 'Non-compliant')).toBeChecked();

  await option(page, 1, 'Compliant').click();
  await expect(dialog(page)).toContainText('Withdraw 2 corrective actions?');
  await button(dialog(page), 'Withdraw and change').click();
  await expect(option(page, 1, 'Compliant')).toBeChecked();
  await expect.poll(stored).toMatchObject({ actions: [], tally: { compliant: 1, nonCompliant: 0 } });
});

test('a note grows with its text, and shrinks again when the window widens', async ({ page, hospital }) => {
  const { id } = await hospital.startAudit(1);
  await page.setViewportSize(PHONE);
  await signIn(page, 'officer', `audits/${id}/round`);
  await answer(page, 1, 'Non-compliant');
  const note = textbox(row(page, 1), 'Note');
  const height = async () => (await note.boundingBox())?.height ?? 0;
  await note.fill('The fridge door was open, and its log had no entry for Monday or Tuesday. '.repeat(3));
  await expect.poll(height).toBeGreaterThan(120);
  const narrow = await height();
  await page.setViewportSize({ width: 700, height: PHONE.height });
  await expect.poll(height).toBeLessThan(narrow - 20);
});

test('a finding whose action has evidence keeps its answer', async ({ page, hospital }) => {
  const { id, actions } = await hospital.answeredAudit(['nonCompliant']);
  await hospital.staff.verb(`/corrective-actions/${actions[0].id}`, 'submit', { evidenceNote: 'Done' });
  await signIn(page, 'officer', `audits/${id}/round`);
  await option(page, 1, 'N/A').click();
  await expect(dialog(page)).toContainText('This answer cannot change');
  await expect(button(dialog(page), 'Withdraw and change')).toHaveCount(0);
});

test('text that was being typed is there after the app is killed', async ({ page, context, hospital }) => {
  const { id, items } = await hospital.startAudit(3);
  await signIn(page, 'officer', `audits/${id}/round`);
  await answer(page, 2, 'Non-compliant');
  await textbox(row(page, 2), 'Corrective action').pressSequentially('Fit a self-');
  await textbox(row(page, 2), 'Note').pressSequentially('Door found op', { delay: 30 });

  // A crash runs none of the page's code, where a reload would blur the field first.
  const crashed = page.waitForEvent('crash');
  void (await context.newCDPSession(page)).send('Page.crash').catch(() => undefined);
  await crashed;
  expect((await hospital.officer.get(`/audit-items/${items[1].id}`)).note).toBe('');
  const restarted = await context.newPage();
  await restarted.goto(`/app/audits/${id}/round`);

  await expect(textbox(row(restarted, 2), 'Note')).toHaveValue('Door found op');
  await expect(textbox(row(restarted, 2), 'Corrective action')).toHaveValue('Fit a self-');
  await expect
    .poll(() => hospital.officer.get(`/audit-items/${items[1].id}`))
    .toMatchObject({ note: 'Door found op' });
});

test('photos are added and removed on a phone', async ({ page, hospital }) => {
  const { id, items } = await hospital.startAudit(2);
  const photoIds = async () => (await hospital.officer.get(`/audit-items/${items[0].id}`)).photoIds;
  await page.setViewportSize(PHONE);
  await signIn(page, 'officer', `audits/${id}/round`);
  await button(row(page, 1), 'Note and photos').click();
  await addPhotos(page, row(page, 1), await photo(), await photo('jpeg', '#aa5533'));
  await expect.poll(photoIds).toHaveLength(2);
  const [, second] = await photoIds();

  await button(row(page, 1), 'Photo 1 of 2').click();
  await button(dialog(page), 'Remove photo').click();
  await button(dialog(page), /^Remove/).click();
  await expect.poll(photoIds).toEqual([second]);
});

test('a repeat finding says so offline, and that its action is still open', async ({
  page,
  context,
  hospital,
}) => {
  const last = await hospital.answeredAudit(['compliant', 'nonCompliant']);
  await hospital.officer.verb(`/audits/${last.id}`, 'complete');
  const { id } = await hospital.planAudit(
    last.questions.map(({ id, question }: Record<string, string>) => ({ id, question })),
  );
  await signIn(page, 'officer', `audits/${id}`);
  await expect(button(page, 'Start audit')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Start audit').click();
  await expect(row(page, 2)).toContainText('Failed last time · action still open');
  await expect(row(page, 1)).not.toContainText('Failed');
});

test('a finding added during the round joins its section', async ({ page, hospital }) => {
  const { id } = await hospital.startAudit(inSections(30, 15));
  await signIn(page, 'officer', `audits/${id}/round`);
  await answer(page, 1, 'Compliant');
  await button(page, 'Add a finding').click();
  await textbox(dialog(page), 'What did you find?').fill('Fire door wedged open');
  await button(dialog(page), 'Add finding').click();

  await expect(option(page, 'Fire door wedged open', 'Non-compliant')).toBeChecked();
  await expect(row(page, 'Fire door wedged open')).toBeInViewport();
  await expect(shown(page, '2/16')).toBeVisible();
  await addAction(page, 'Fire door wedged open', 'Remove the wedge');
  await expect
    .poll(async () => (await hospital.officer.get(`/audits/${id}`)).items.at(-1))
    .toMatchObject({ section: 'Section 1', result: 'nonCompliant', addedInRound: true });
});

test('a manager adds an action to a completed audit’s finding, but not to a closed one’s', async ({
  page,
  hospital,
}) => {
  const { officer } = hospital;
  const { id } = await hospital.answeredAudit(['nonCompliant']);
  await officer.verb(`/audits/${id}`, 'complete');
  await signIn(page, 'manager', `audits/${id}/round`);
  await button(row(page, 1), 'Another action').click();
  await addAction(page, 1, 'Brief the night shift');
  await expect
    .poll(() => officer.get(`/audits/${id}`))
    .toMatchObject({ status: 'completed', actionCount: 2 });

  await page.goto(`/app/audits/${(await closedAudit(hospital)).id}/round`);
  await expect(row(page, 1)).toContainText('Fit a lock');
  await expect(button(page, 'Another action')).toHaveCount(0);
});
