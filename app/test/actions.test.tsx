import { screen, waitFor, fireEvent } from '@testing-library/react-native';
import { press, renderSignedIn, type, withHospital } from './renderApp';

const hospital = withHospital();

test('evidence is submitted from My work and verified by someone else', async () => {
  const { actions } = await hospital.call('answeredAudit', ['nonCompliant']);
  const stored = () => hospital.call('officer.get', `/corrective-actions/${actions[0].id}`);

  await renderSignedIn(hospital, 'staff', 'dashboard');
  fireEvent.press(await screen.findByText('Fit a lock'));
  await type('What was done', 'Lock fitted');
  await press('Submit evidence');
  expect(await screen.findByRole('button', { name: 'Verify' })).toBeDisabled();
  await waitFor(async () => expect((await stored()).status).toBe('submitted'));

  screen.unmount();
  await renderSignedIn(hospital, 'manager', 'dashboard');
  fireEvent.press(await screen.findByText('Fit a lock'));
  await press('Verify');
  expect(await screen.findByText(/^Verified by Max Manager/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await stored()).toMatchObject({ status: 'verified', evidenceNote: 'Lock fitted' }),
  );
});
