import { screen } from '@testing-library/react-native';
import { press, renderApp, renderSignedIn, signIn, type, withHospital } from './renderApp';

const hospital = withHospital();

test('a device asks for its server once, signs in and stays signed in', async () => {
  const device = renderApp({ link: 'users' });
  await type('Server address', hospital.url);
  await press('Connect');
  await signIn(hospital, 'admin');
  expect(await screen.findByText('Ada Admin (you)')).toBeOnTheScreen();

  screen.unmount();
  renderApp({ device, link: 'settings' });
  expect(await screen.findByText('admin@example.org')).toBeOnTheScreen();
});

test('a release build refuses a server without HTTPS', async () => {
  renderApp({ allowsPlainHttp: false });
  await type('Server address', hospital.url);
  await press('Connect');
  expect(await screen.findByText('The address must start with https://.')).toBeOnTheScreen();
});

test('a link to Users & Roles denies staff, who have no Audits tab either', async () => {
  await renderSignedIn(hospital, 'staff', 'users');
  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
  expect(screen.queryByRole('tab', { name: 'Audits' })).toBeNull();
});
