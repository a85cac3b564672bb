import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildComplianceItem, mockComplianceItems } from '@dev/mock-api/data/compliance';
import { pullToRefresh, setNetworkConnected } from '@test/device-events';
import { fillField, pressButton, pressByRole, pressSheetButton } from '@test/interactions';
import { failRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

async function fillNewDocument() {
  await pressButton('Add document');
  await pressButton('Vehicle: Choose a vehicle');
  await pressByRole('radio', /Truck 12/);
  await pressByRole('radio', '1 year');
}

describe('list', () => {
  it('groups the documents by status', async () => {
    await renderScreen('Compliance');
    await screen.findByText('In 12 days');

    expect(screen.root).toHaveTextContent(
      /Expired.*3 days agoDue in the next 30 days.*In 12 daysValid.*Registration/,
    );
  });

  it('filters by a pressed count', async () => {
    await renderScreen('Compliance');
    await screen.findByText('Insurance');

    await pressByRole('radio', 'Expired · 1');

    await waitForElementToBeRemoved(() => screen.getByText('Insurance'));
    expect(screen.getByText('Inspection')).toBeOnTheScreen();
  });

  it('searches a long list by vehicle', async () => {
    const items = range(100).map((index) =>
      buildComplianceItem({ id: `item-${index}`, expiresOn: '2026-01-01' }),
    );
    mockComplianceItems.value.push(...items);
    await renderScreen('Compliance');

    await fillField('Search vehicle or plate', 'pickup');

    expect(await screen.findByText('Pickup 03 · 5 Jan 2027')).toBeOnTheScreen();
  });

  it('refreshes the counts with the list', async () => {
    await renderScreen('Compliance');
    await screen.findByText('3 documents');
    mockComplianceItems.value = [];

    await pullToRefresh();

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
    expect(await screen.findByText('0 documents')).toBeOnTheScreen();
  });

  it('is read-only for an inspector', async () => {
    await renderScreen('Compliance', { role: 'inspector' });
    await screen.findByText('Insurance');

    expect(screen.queryByRole('button', { name: /Insurance|Add document/ })).toBeNull();
  });
});

describe('editing', () => {
  it('adds a document', async () => {
    await renderScreen('Compliance');
    await fillNewDocument();

    await pressButton('Save document');

    expect(await screen.findByText('Truck 12 · 8 Jan 2028')).toBeOnTheScreen();
  });

  it('explains a duplicate', async () => {
    const fieldErrors = [{ field: 'kind', code: 'duplicate' }];
    failRequests('post', '/compliance', { status: 422, code: 'validation_error', fieldErrors });
    await renderScreen('Compliance');
    await fillNewDocument();

    await pressButton('Save document');

    expect(await screen.findByText(/already has this document/)).toBeOnTheScreen();
  });

  it.each([
    ['a valid document from its expiry', /Insurance/, 'Van 07 · 20 Jan 2028'],
    ['an expired document from today', /Inspection/, 'Pickup 03 · 8 Jan 2028'],
  ])('renews %s', async (_, rowName, expectedText) => {
    await renderScreen('Compliance');
    await pressButton(rowName);

    await pressByRole('radio', '1 year');
    await pressButton('Renew');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('deletes a document after confirmation', async () => {
    await renderScreen('Compliance');
    await pressButton(/Insurance/);
    await pressButton('Delete document');

    await pressSheetButton('Delete document');

    expect(await screen.findByText('2 documents')).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await renderScreen('Compliance');
    await pressButton(/Insurance/);

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Renew' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add document' })).toBeDisabled();
  });
});

describe('on other screens', () => {
  it.each(['manager', 'inspector'] as const)(
    'the %s dashboard lists only what is due',
    async (role) => {
      await renderScreen('Dashboard', { role });

      expect(await screen.findByText('Van 07 · 20 Jan 2027')).toBeOnTheScreen();
      expect(screen.queryByText('Registration')).toBeNull();
    },
  );

  it('More counts the expired documents', async () => {
    await renderScreen('More');

    expect(await screen.findByText('1 expired')).toBeOnTheScreen();
  });

  it('the vehicle profile adds the missing kind', async () => {
    await renderScreen('VehicleProfile', { params: { vehicleId: 'vehicle-1' } });

    await pressButton('Add document');
    await pressByRole('radio', '6 months');
    await pressButton('Save document');

    expect(await screen.findByRole('button', { name: /Expires 8 Jul 2027/ })).toHaveTextContent(
      /^Inspection/,
    );
  });
});
