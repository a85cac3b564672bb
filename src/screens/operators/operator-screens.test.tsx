import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { mockOperators } from '@dev/mock-api/data/operators';
import { mockVehicles } from '@dev/mock-api/data/vehicles';
import { fillField, pressButton, pressByRole } from '@test/interactions';
import { renderScreen } from '@test/render-screen';

describe('profile', () => {
  function renderProfile(operatorId = 'operator-1') {
    return renderScreen('OperatorProfile', { params: { operatorId } });
  }

  it('opens the dialer', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderProfile();

    await pressButton('Call Dev Raman');

    expect(openUrl).toHaveBeenCalledWith('tel:+14165550107');
  });

  it('opens the form to add a missing phone number', async () => {
    const { navigation } = await renderProfile('operator-3');

    await pressButton('Add phone number');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'OperatorForm',
      params: { operatorId: 'operator-3' },
    });
  });

  it.each([
    ['an operator without a phone number', 'operator-3'],
    ['their own record', 'operator-1'],
  ])('offers a custodian no call to %s', async (_, operatorId) => {
    const user = { operatorId: 'operator-1' };
    await renderScreen('OperatorProfile', { role: 'custodian', user, params: { operatorId } });

    await screen.findByText('Active');

    expect(screen.queryByRole('button', { name: /Call|phone/ })).toBeNull();
  });

  it('assigns a custodian without replacing the operator', async () => {
    await renderProfile('operator-3');

    await pressButton('Assign a vehicle');
    await pressByRole('radio', /Van 07/);

    await screen.findByText('BKTR 482 · Custodian');
    expect(mockVehicles.value[0].operatorId).toBe('operator-1');
  });

  it("asks before taking another operator's vehicle", async () => {
    await renderProfile();

    await pressButton('Assign a vehicle');
    await pressByRole('radio', /Truck 12/);

    expect(await screen.findByText(/^Lena Kovac has this vehicle now/)).toBeOnTheScreen();
  });

  it('unassigns a vehicle', async () => {
    await renderProfile();

    await pressButton('Unassign from Van 07');
    await pressButton('Unassign');

    await screen.findByText('Dev Raman unassigned from Van 07');
    expect(mockVehicles.value[0].operatorId).toBeNull();
  });

  it('restores an inactive operator', async () => {
    mockOperators.value[2].status = 'inactive';
    await renderProfile('operator-3');

    await pressButton('Restore operator');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });
});

describe('form', () => {
  it('links a new operator to a user', async () => {
    await renderScreen('OperatorForm');
    await fillField('Name', 'Ian F.');

    await pressButton(/^App account/);
    await pressByRole('radio', /Ian Fraser/);
    await pressButton('Save operator');

    expect(await screen.findByText('Signs in as Ian Fraser')).toBeOnTheScreen();
  });

  it('removes an emptied phone number', async () => {
    await renderScreen('OperatorForm', { canGoBack: true, params: { operatorId: 'operator-1' } });

    await fillField('Phone', ' ');
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(mockOperators.value[0].phone).toBeNull();
  });
});
