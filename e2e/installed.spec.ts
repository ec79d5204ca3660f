import { emptyStorage, form, setUpHospital } from '../server/test/support';
import { serveProcess } from '../server/test/support/command';
import { pdfText } from '../server/test/support/surveyor';
import { checklistWorkbook } from '../server/test/support/workbook';
import { addAction, answer, complete, row } from './round/steps';
import { addPhotos, button, expect, photo, shown, signIn, test as base } from './support';

/** The server is `hqms serve` itself: the installed copy that `HQMS_COMMAND` names, or the checkout's. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  hospital: async ({}, use) => {
    const storage = await emptyStorage();
    const server = await serveProcess(storage, [], process.env.HQMS_COMMAND);
    const stop = () => server.stop().then(storage.discard);
    try {
      await use(await setUpHospital({ ...server, clock: () => new Date(), stop }));
    } finally {
      await stop();
    }
  },
});

test('hqms serve runs an audit, from an imported checklist to its report', async ({ page, hospital }) => {
  const { officer } = hospital;
  const { items } = await officer.post(
    '/imports/preview',
    form({}, await checklistWorkbook(4), 'round.xlsx'),
  );
  const questions: string[] = items.map((item) => item.question);
  const { id } = await hospital.planAudit(questions.map((question) => ({ question })));

  await signIn(page, 'officer', `audits/${id}`);
  await button(page, 'Start audit').click();
  const [finding, ...others] = questions;
  for (const question of others) await answer(page, question, 'Compliant');
  await answer(page, finding!, 'Non-compliant');
  await addPhotos(page, row(page, finding!), await photo());
  await addAction(page, finding!, 'Fit a lock');
  await expect.poll(async () => (await officer.get(`/audits/${id}`)).items[0]?.photoIds).toHaveLength(1);
  await complete(page);

  await expect(shown(page, '75.0').first()).toBeVisible();
  await expect.poll(() => officer.get(`/audits/${id}`)).toMatchObject({ status: 'completed', score: 75 });
  expect(await pdfText(await officer.get(`/audits/${id}/report.pdf`))).toContain('Fit a lock');
});
