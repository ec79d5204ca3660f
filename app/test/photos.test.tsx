import { screen } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { press, renderSignedIn, withHospital } from './renderApp';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: async () => null,
}));

const hospital = withHospital();

test('with the camera denied, the app explains, links to Settings and leaves Complete available', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { id } = await hospital.call('answeredAudit', ['nonCompliant']);
  await renderSignedIn(hospital, 'officer', `audits/${id}/round`);

  await press('Add photo');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Complete' })).toBeEnabled();
});
