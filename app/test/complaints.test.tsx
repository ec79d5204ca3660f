import { screen, waitFor } from '@testing-library/react-native';
import { press, renderSignedIn, type, withHospital } from './renderApp';

const hospital = withHospital();

test('a staff member records a complaint, and is not shown its patient reference again', async () => {
  await renderSignedIn(hospital, 'staff', 'complaints');
  await press('New complaint');
  await type('Description', 'The meal was cold.');
  await type('Category', 'Food');
  await type('Patient reference', 'MRN-774411');
  for (const name of ['Low', 'In person', 'Patient']) await press(name, 'radio');
  await press('Save');

  expect(await screen.findByText('Recorded by')).toBeOnTheScreen();
  expect(screen.queryByText('MRN-774411')).toBeNull();
  await waitFor(async () =>
    expect((await hospital.call('officer.get', '/complaints')).items).toMatchObject([
      { category: 'Food', patientRef: 'MRN-774411' },
    ]),
  );
});
