import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { DeviceRead, Role } from '@/types/api';
import { mockDevices } from '@dev/mock-api/data/devices';
import { fillField, pressButton, pressByRole } from '@test/interactions';
import { recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function renderProfile(overrides: Partial<DeviceRead> = {}, role: Role = 'manager') {
  Object.assign(mockDevices.value[0], overrides);
  return renderScreen('DeviceProfile', { role, canGoBack: true, params: { deviceId: 'device-1' } });
}

describe('profile', () => {
  async function rotateToken() {
    await pressButton('New token');
    await pressButton('Replace token');
    await screen.findByText(/won't be shown again/);
  }

  it.each([
    ['teltonika', '5027'],
    ['gt06', '5023'],
    ['http', 'https://api.roadstead.test/ingest/positions'],
    ['osmand', 'https://api.roadstead.test/ingest/osmand/••••••••••••'],
  ] as const)('shows where a %s tracker reports', async (protocol, expectedText) => {
    await renderProfile({ protocol });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('copies the OsmAnd address with a rotated token', async () => {
    await renderProfile({ protocol: 'osmand' });
    await rotateToken();

    await pressButton('Copy Address');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith(
      'https://api.roadstead.test/ingest/osmand/rotated-token',
    );
  });

  it('discards the token when the profile closes', async () => {
    const { navigation } = await renderProfile({ protocol: 'http' });
    await rotateToken();

    await pressButton('Back');
    await act(async () => navigation.navigate('DeviceProfile', { deviceId: 'device-1' }));

    await screen.findByText(/^A token is shown only once/);
    expect(screen.queryByText('rotated-token')).toBeNull();
  });

  it('explains rejected positions', async () => {
    await renderProfile({ rejectionCounts: { future_timestamp: 1200 } });

    expect(await screen.findByText('Dated in the future')).toBeOnTheScreen();
    expect(screen.getByText('1,200')).toBeOnTheScreen();
  });

  it('clears rejected positions', async () => {
    await renderProfile({ rejectionCounts: { no_fix: 3 } });

    await pressButton('Clear rejected positions');

    expect(await screen.findByText('None rejected')).toBeOnTheScreen();
  });

  it('names both vehicles before a move replaces another device', async () => {
    await renderProfile();

    await pressButton('Change vehicle');
    await pressByRole('radio', /Truck 12/);

    expect(
      await screen.findByText(/^It's in Van 07 now.*in Truck 12 will be unassigned/),
    ).toBeOnTheScreen();
  });

  it('is read-only for a dispatcher', async () => {
    await renderProfile({ protocol: 'http', rejectionCounts: { no_fix: 3 } }, 'dispatcher');

    await screen.findByText('No satellite fix');

    expect(screen.queryAllByRole('button', { name: /Edit|Change|token|Clear|Archive/ })).toEqual(
      [],
    );
  });
});

describe('form', () => {
  async function renderFilledForm(vehicleId?: string) {
    const requests = recordRequests('post', '/devices');
    await renderScreen('DeviceForm', { params: { vehicleId } });
    await fillField('IMEI', '860000000000019');
    await fillField('Model', 'Bench tracker');
    return requests;
  }

  async function saveDevice() {
    await pressButton('Save device');
    await screen.findByText('No contact yet');
  }

  it('shows the token of a new device', async () => {
    await renderFilledForm();

    await saveDevice();

    expect(screen.getByText('first-token')).toBeOnTheScreen();
  });

  it('enables lock and unlock together', async () => {
    const requests = await renderFilledForm();

    await pressByRole('switch', 'Engine lock and unlock');
    await saveDevice();

    expect(requests[0].body).toMatchObject({
      supportedCommands: ['engine_lock', 'engine_unlock', 'status_request'],
    });
  });

  it('offers no commands for OsmAnd', async () => {
    await renderFilledForm();

    await pressByRole('radio', 'OsmAnd');

    await screen.findByText('Speed unit');
    expect(screen.queryAllByRole('switch')).toEqual([]);
  });

  it('saves the OsmAnd speed unit', async () => {
    const requests = await renderFilledForm();

    await pressByRole('radio', 'OsmAnd');
    await pressByRole('radio', 'm/s');
    await saveDevice();

    expect(requests[0].body).toMatchObject({ protocol: 'osmand', speedUnit: 'mps' });
  });

  it('warns that the chosen vehicle already has a device', async () => {
    await renderFilledForm('vehicle-1');

    expect(await screen.findByText(/^Replaces the Teltonika FMB920/)).toBeOnTheScreen();
  });
});
