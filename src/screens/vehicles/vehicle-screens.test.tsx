import { screen } from '@testing-library/react-native';

import type { Role } from '@/types/api';
import { mockVehicles } from '@dev/mock-api/data/vehicles';
import { pullToRefresh, setNetworkConnected } from '@test/device-events';
import { fillField, pressButton, pressByRole, pressSheetButton } from '@test/interactions';
import { failRequests, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

const PHOTO = { uri: 'file:///cache/photo.jpeg', name: 'photo.jpeg', type: 'image/jpeg' };
const DUPLICATE_PLATE_FAILURE = {
  status: 422,
  code: 'validation_error',
  fieldErrors: [{ field: 'plate', code: 'duplicate' }],
};

describe('profile', () => {
  function renderProfile(vehicleId = 'vehicle-1', role: Role = 'manager') {
    return renderScreen('VehicleProfile', { role, params: { vehicleId } });
  }

  async function selectNoTracker() {
    await pressButton('Change assignment');
    await pressSheetButton(/^Tracker/);
    await pressByRole('radio', 'No tracker');
  }

  it('offers a custodian no action that the server refuses', async () => {
    await renderProfile('vehicle-1', 'custodian');

    await screen.findByRole('button', { name: 'Call Dev Raman' });

    expect(screen.queryAllByRole('button', { name: /Edit|Change|Archive|Trips|Commands/ })).toEqual(
      [],
    );
  });

  it('shows a locked engine', async () => {
    mockVehicles.value[0].engineLocked = true;

    await renderProfile();

    expect(await screen.findByText('Engine locked')).toBeOnTheScreen();
  });

  it('refetches the vehicle when it regains focus', async () => {
    await renderProfile();
    await pressButton('Trips');
    mockVehicles.value[0].engineLocked = true;

    await pressButton('Back');

    expect(await screen.findByText('Engine locked')).toBeOnTheScreen();
  });

  it('hides a vehicle that has left the scope of the user', async () => {
    await renderProfile('vehicle-1', 'custodian');
    await screen.findByText('Dev Raman');
    mockVehicles.value = [];

    await pullToRefresh();

    await screen.findByText(/no longer exists/);
    expect(screen.queryByText('Dev Raman')).toBeNull();
  });

  it('assigns an operator', async () => {
    await renderProfile('vehicle-3');

    await pressButton('Assign an operator');
    await pressByRole('radio', /Lena Kovac/);

    expect(await screen.findByRole('button', { name: 'Call Lena Kovac' })).toBeOnTheScreen();
  });

  it('disables an open picker offline', async () => {
    await renderProfile('vehicle-3');
    await pressButton('Assign an operator');
    await screen.findByRole('radio', { name: /Lena Kovac/ });

    await setNetworkConnected(false);

    expect(screen.getByRole('radio', { name: /Lena Kovac/ })).toBeDisabled();
  });

  it('offers to add a device when a search has no matches', async () => {
    const { navigation } = await renderProfile('vehicle-3');
    await pressButton('Assign a tracker');
    await fillField('Search IMEI or model', '999');
    await screen.findByText('No matches');

    await pressButton('Add a new device');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'DeviceForm',
      params: { vehicleId: 'vehicle-3' },
    });
  });

  it('assigns an unassigned device without asking', async () => {
    await renderProfile('vehicle-3');

    await pressButton('Assign a tracker');
    await pressByRole('radio', /Concox GT06N/);

    expect(await screen.findByText('IMEI 350000000000251')).toBeOnTheScreen();
  });

  it('moves a device that is in use only after a confirmation', async () => {
    const requests = recordRequests('patch', '/vehicles/vehicle-3');
    await renderProfile('vehicle-3');
    await pressButton('Assign a tracker');
    await pressByRole('radio', /Truck 12/);

    await pressButton('Move tracker');

    await screen.findByText('Tracker assigned to Pickup 03');
    expect(requests.map(({ body }) => body)).toEqual([{ deviceId: 'device-2' }]);
  });

  it('unassigns the device', async () => {
    await renderProfile();
    await selectNoTracker();

    await pressButton('Unassign tracker');

    expect(await screen.findByRole('button', { name: 'Assign a tracker' })).toBeOnTheScreen();
  });

  it('warns before a locked vehicle loses its device', async () => {
    mockVehicles.value[0].engineLocked = true;
    await renderProfile();

    await selectNoTracker();

    expect(await screen.findByText(/^The engine of Van 07 is locked/)).toBeOnTheScreen();
  });

  it('archives after a confirmation', async () => {
    await renderProfile();

    await pressButton('Archive vehicle');
    await pressSheetButton('Archive vehicle');

    expect(await screen.findByRole('button', { name: 'Restore vehicle' })).toBeOnTheScreen();
  });

  it('says why a vehicle cannot be restored', async () => {
    mockVehicles.value[2].archived = true;
    failRequests('patch', '/vehicles/vehicle-3', DUPLICATE_PLATE_FAILURE);
    await renderProfile('vehicle-3');

    await pressButton('Restore vehicle');

    expect(await screen.findByText('Another vehicle already has this plate.')).toBeOnTheScreen();
  });
});

describe('form', () => {
  async function renderFilledForm(pickPhoto = async () => PHOTO) {
    const result = await renderScreen('VehicleForm', {
      canGoBack: true,
      services: { photoPicker: { pickPhoto } },
    });
    await fillField('Name', 'Van 30');
    await fillField('Plate', 'CRJA 030');
    return result;
  }

  async function addPhoto() {
    await pressButton('Add photo');
    await screen.findByRole('button', { name: 'Remove photo' });
  }

  it('opens the profile of a new vehicle', async () => {
    const { navigation } = await renderFilledForm();

    await pressButton('Save vehicle');

    await screen.findByText('No tracker yet');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'VehicleProfile',
      params: { vehicleId: 'vehicle-4' },
    });
  });

  it('requires a name', async () => {
    await renderScreen('VehicleForm');

    await pressButton('Save vehicle');

    expect(await screen.findByText('Enter a name for the vehicle.')).toBeOnTheScreen();
  });

  it('shows a duplicate plate beside its field and keeps the input', async () => {
    failRequests('post', '/vehicles', DUPLICATE_PLATE_FAILURE);
    await renderFilledForm();

    await pressButton('Save vehicle');

    expect(await screen.findByText('Another vehicle already has this plate.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('CRJA 030');
  });

  it('asks before discarding typed text', async () => {
    await renderFilledForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('retries a refused photo without creating a second vehicle', async () => {
    failRequests('put', '/vehicles/vehicle-4/photo', {
      status: 413,
      code: 'body_too_large',
      once: true,
    });
    const uploads = recordRequests('put', '/vehicles/vehicle-4/photo');
    await renderFilledForm();
    await addPhoto();
    await pressButton('Save vehicle');
    await screen.findByText(/That photo is over 15 MB/);

    await pressButton('Save vehicle');

    await screen.findByText('No tracker yet');
    expect(uploads).toHaveLength(2);
    expect(mockVehicles.value).toHaveLength(4);
  });

  it('reports a photo that the phone cannot decode', async () => {
    await renderFilledForm(() => Promise.reject(new Error('decoding failed')));

    await pressButton('Add photo');

    expect(await screen.findByText(/^Couldn't open that photo/)).toBeOnTheScreen();
  });

  it('removes the stored photo', async () => {
    mockVehicles.value[0].photoUrl = '/vehicles/vehicle-1/photo?v=1';
    await renderScreen('VehicleForm', { canGoBack: true, params: { vehicleId: 'vehicle-1' } });

    await pressButton('Remove photo');
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(mockVehicles.value[0].photoUrl).toBeNull();
  });
});
