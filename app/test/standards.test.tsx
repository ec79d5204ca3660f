import { screen, waitFor } from '@testing-library/react-native';
import { press, renderSignedIn, type, withHospital } from './renderApp';

const hospital = withHospital();

test('a checklist is typed, picked from clauses, reordered and saved', async () => {
  const [standard] = (await hospital.call('officer.get', '/standards')).items;
  await renderSignedIn(hospital, 'officer', `standards/${standard.id}`);
  await press('Make a checklist');
  await type('Title', 'Drug room');
  await press('Add question');
  await type('Question', 'The door is locked');
  await press('Add');
  await screen.findByText('1 question');
  await press('Pick from clauses');
  await press(/The cold chain is kept/, 'checkbox');
  await screen.findByText('1 chosen');
  await press('Done');
  await press('Move 2 up');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Plan audits' })).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await hospital.call('officer.get', '/checklists')).items).toMatchObject([
      { questions: [{ clauseId: standard.clauses[1].id }, { question: 'The door is locked' }] },
    ]),
  );
});
