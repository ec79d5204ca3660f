import { button, dialog, expect, shown, signIn, test, textbox } from '../support';
import { answer, inSections, option, resultsIn, row } from './steps';

test('at 1,000 items only nearby rows are drawn, and an answer sends one item', async ({
  page,
  hospital,
}) => {
  const { id, items } = await hospital.startAudit(inSections(1000, 50));
  await signIn(page, 'officer', `audits/${id}/round?itemId=${items[899].id}`);
  await expect(row(page, 900)).toBeInViewport();
  expect(await page.getByRole('radiogroup').count()).toBeLessThan(50);

  const writes: { path: string; body: unknown }[] = [];
  page.on('request', (request) => {
    if (request.method() !== 'GET')
      writes.push({ path: new URL(request.url()).pathname, body: request.postDataJSON() });
  });
  await answer(page, 900, 'Compliant');
  await expect(shown(page, '1/1000')).toBeVisible();
  await expect
    .poll(() => hospital.officer.get(`/audit-items/${items[899].id}`))
    .toMatchObject({ result: 'compliant' });
  expect(writes).toEqual([
    {
      path: `/audit-items/${items[899].id}`,
      body: { version: 1, result: 'compliant', seenQuestion: 'Question 900' },
    },
  ]);
});

test('Rest of section N/A keeps given answers, and Undo goes back a tap at a time', async ({
  page,
  hospital,
}) => {
  const { id } = await hospital.startAudit(inSections(4, 3));
  const results = async () => resultsIn(await hospital.officer.get(`/audits/${id}`));
  await signIn(page, 'officer', `audits/${id}/round`);
  await answer(page, 2, 'Non-compliant');
  await answer(page, 2, 'Compliant');
  await button(page, 'Rest of section N/A: Section 1').click();
  await expect.poll(results).toEqual(['na', 'compliant', 'na', 'pending']);
  await expect(button(page, 'Section 1, 3 of 3 answered')).toBeVisible();

  await button(page, 'Undo').click();
  await expect.poll(results).toEqual(['pending', 'compliant', 'pending', 'pending']);
  await button(page, 'Undo').click();
  await expect(option(page, 2, 'Non-compliant')).toBeChecked();
  await button(page, 'Undo').click();
  await expect.poll(results).toEqual(['pending', 'pending', 'pending', 'pending']);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('Next pending and Pending only lead to what is left', async ({ page, hospital }) => {
  const results = Array.from({ length: 40 }, (_, index) =>
    index === 17 || index === 36 ? 'pending' : 'compliant',
  );
  const { id } = await hospital.answeredAudit(results, inSections(40, 10));
  await signIn(page, 'officer', `audits/${id}/round`);
  for (const question of [18, 37, 18]) {
    await button(page, 'Next pending').click();
    await expect(row(page, question)).toBeInViewport({ ratio: 1 });
  }

  await page.getByRole('checkbox', { name: 'Pending only' }).click();
  await expect(page.getByRole('radiogroup')).toHaveCount(2);
  const before = await row(page, 37).boundingBox();
  await answer(page, 18, 'Compliant');
  expect(await row(page, 37).boundingBox()).toEqual(before);
});

test('a keyboard alone runs a round', async ({ page, hospital }) => {
  const { id } = await hospital.startAudit(4);
  await signIn(page, 'officer', `audits/${id}/round`);
  await expect(row(page, 1)).toBeVisible();
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  const tabTo = (target: ReturnType<typeof textbox>) =>
    expect(async () => {
      await press('Tab');
      await expect(target).toBeFocused({ timeout: 100 });
    }).toPass({ intervals: [0] });

  await press('ArrowDown', '1', '3', '2');
  await expect(option(page, 3, 'Non-compliant')).toBeChecked();
  await press('n');
  await expect(textbox(row(page, 3), 'Note')).toBeFocused();
  await page.keyboard.type('Up 12 degrees');
  await tabTo(textbox(row(page, 3), 'Corrective action'));
  await page.keyboard.type('Service the fridge');
  await tabTo(button(row(page, 3), 'Add action'));
  await press('Enter');
  await expect(button(row(page, 3), 'Another action')).toBeVisible();

  await press('p', '3');
  await expect(option(page, 4, 'N/A')).toBeChecked();
  await press('u');
  await expect(option(page, 4, 'N/A')).not.toBeChecked();
  await expect(row(page, 4)).toBeFocused();
  await press('Tab', 'Space');
  await expect(option(page, 4, 'Compliant')).toBeChecked();
  await press('Control+Enter');
  await tabTo(button(dialog(page), 'Complete audit'));
  await press('Enter');

  await expect
    .poll(() => hospital.officer.get(`/audits/${id}`))
    .toMatchObject({
      status: 'completed',
      score: 66.7,
      items: [{ result: 'compliant' }, { result: 'na' }, { note: 'Up 12 degrees' }, { result: 'compliant' }],
    });
});
