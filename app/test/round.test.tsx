import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { press, renderSignedIn, type, withHospital } from './renderApp';

const hospital = withHospital();

async function answer(question: string, name: string) {
  const row = await waitFor(() => within(screen.getAllByLabelText(question)[0]!));
  fireEvent.press(row.getByRole('radio', { name }));
  await row.findByRole('radio', { name, checked: true });
}

test('an audit is started, answered, completed and closed', async () => {
  const { id } = await hospital.call('planAudit', 4);
  const stored = () => hospital.call('officer.get', `/audits/${id}`);
  await renderSignedIn(hospital, 'officer', `audits/${id}`);
  await press('Start audit');
  for (const number of [1, 2, 3]) await answer(`Question ${number}`, 'Compliant');

  await press('Complete');
  expect(await screen.findByText('Needs an answer')).toBeOnTheScreen();

  await answer('Question 4', 'Non-compliant');
  await type('Note', 'Door found open');
  await type('Corrective action', 'Fit a lock');
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
  await press('Add action');
  await screen.findByRole('button', { name: 'Another action' });
  await press('Complete');
  await press('Complete audit');

  expect(await screen.findByRole('button', { name: 'Close audit' })).toBeDisabled();
  await waitFor(async () => expect(await stored()).toMatchObject({ status: 'completed', score: 75 }));
  const { items, actions } = await stored();
  expect(items[3].note).toBe('Door found open');

  await hospital.call('manager.verb', `/corrective-actions/${actions[0].id}`, 'submit', {
    evidenceNote: 'Fitted',
  });
  await hospital.call('officer.verb', `/corrective-actions/${actions[0].id}`, 'verify');
  screen.unmount();
  await renderSignedIn(hospital, 'officer', `audits/${id}`);
  await press('Close audit');
  await screen.findByText('Close this audit?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Close audit' }).at(-1)!);
  expect(await screen.findByText(/^Closed by Olga Officer/)).toBeOnTheScreen();
  await waitFor(async () => expect((await stored()).status).toBe('closed'));
});
