import { screen } from '@testing-library/react-native';
import { press, renderSignedIn, type, withHospital } from './renderApp';

const hospital = withHospital();

test('an audit is planned from an empty cell of the programme', async () => {
  await renderSignedIn(hospital, 'officer', 'audits?view=programme');
  expect(await screen.findByText('2 departments with nothing planned')).toBeOnTheScreen();
  const [cell] = await screen.findAllByRole('button', { name: /^Pharmacy, .*: Plan an audit$/ });
  await press(cell!.props.accessibilityLabel ?? cell!.props['aria-label']);
  await type('Title', 'Controlled drugs');
  await press('Save');
  expect(await screen.findByText('Reschedule')).toBeOnTheScreen();

  await press('Back');
  expect(await screen.findByText('1 department with nothing planned')).toBeOnTheScreen();
});
