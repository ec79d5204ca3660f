import { screen } from '@testing-library/react-native';
import { press, renderSignedIn, withHospital } from './renderApp';

const hospital = withHospital();

test('a failed question leads from Insights to its audit and its history', async () => {
  const { id } = await hospital.call('answeredAudit', ['nonCompliant', 'compliant']);
  await hospital.call('officer.verb', `/audits/${id}`, 'complete');
  await renderSignedIn(hospital, 'officer', 'audits?view=insights');
  expect(await screen.findByText('50.0%')).toBeOnTheScreen();

  await press(/Failed 1 of 1/);
  expect(await screen.findByText('Fit a lock')).toBeOnTheScreen();
  await press(/^Ward 4 · /);
  await press('History');
  expect(await screen.findByText('Olga Officer completed the audit')).toBeOnTheScreen();
});
