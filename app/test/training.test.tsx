import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderSignedIn, withHospital } from './renderApp';

const hospital = withHospital();

test('a staff member passes a quiz and sees the result', async () => {
  const { id: programId } = await hospital.call('officer.post', '/training-programs', {
    title: 'Fire safety',
    validityMonths: 12,
    passMark: 100,
    questions: [{ text: 'How do you leave?', options: ['By lift', 'By the stairs'], correctIndex: 1 }],
  });
  const { membership } = await hospital.call('staff.get', '/me');
  const terms = { programId, dueDate: '2099-01-01', userIds: [membership.userId] };
  const { items } = await hospital.call('manager.post', '/training-assignments', terms);

  await renderSignedIn(hospital, 'staff', `training-assignments/${items[0].id}`);
  await press('Take quiz');
  fireEvent.press(await screen.findByRole('radio', { name: 'By the stairs' }));
  await screen.findByText('1 of 1 answered');
  await press('Hand in');
  expect(await screen.findByText('Quiz passed')).toBeOnTheScreen();
});
