import { screen, waitFor } from '@testing-library/react-native';
import { press, renderSignedIn, type, withHospital } from './renderApp';

const hospital = withHospital();

test('an engineer completes a repair and reads the uptime report', async () => {
  const pump = {
    assetTag: 'EQ-1',
    name: 'Pump',
    location: 'Bay 2',
    criticality: 'low',
    commissionedAt: '2024-01-01',
  };
  const { id: equipmentId } = await hospital.call('engineer.post', '/equipment', pump);
  const { id } = await hospital.call('staff.post', '/work-orders', { equipmentId, description: 'It beeps' });
  await renderSignedIn(hospital, 'engineer', `work-orders/${id}`);
  await press('Complete');
  await type('Work done', 'Replaced the battery.');
  await press('Complete order');
  await waitFor(async () =>
    expect((await hospital.call('engineer.get', `/work-orders/${id}`)).status).toBe('completed'),
  );

  screen.unmount();
  await renderSignedIn(hospital, 'engineer', 'reports');
  expect(await screen.findByText('No department')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Audit compliance' })).toBeNull();
});
