import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { ReportRead } from '@/types/api';
import { buildReport, buildReportRow, REPORT_RECIPIENTS } from '@dev/mock-api/data/reports';
import { http } from '@dev/mock-api/http';
import { setNetworkConnected } from '@test/device-events';
import { pressButton, pressByRole } from '@test/interactions';
import { failRequests, mockServer, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

function mockReport(overrides: Partial<ReportRead>) {
  mockServer.use(
    http.post('/reports', ({ response }) =>
      response(201).json(buildReport('utilisation', overrides)),
    ),
  );
}

async function emailReport() {
  await pressButton('Share');
  await pressButton('E-mail to teammates');
  await pressByRole('checkbox', /Ines Duarte/);
  await pressButton('Send to 1 person');
}

it("shows distances in the user's unit", async () => {
  await renderScreen('Reports', { deviceSettings: { distanceUnit: 'mi' } });

  expect(await screen.findByText('381 mi')).toBeOnTheScreen();
  expect(screen.getByText('380.6')).toBeOnTheScreen();
});

it('shows the value of a touched bar', async () => {
  await renderScreen('Reports');
  const chart = await screen.findByLabelText('Driving and idle hours chart');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 250 } });

  expect(screen.getByText('Driving 12:30 h')).toBeOnTheScreen();
});

it('steps through the bars for a screen reader', async () => {
  await renderScreen('Reports');
  const chart = await screen.findByLabelText('Driving and idle hours chart');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Sat 2 Jan, Driving 0 s, Idle 0 s' });
});

it.each([
  ['Sort by Trips', { sort: 'trips', descending: true }],
  ['Use, sorted descending', { sort: 'utilisation', descending: false }],
])('sorts on the server after pressing "%s"', async (heading, expectedOrder) => {
  const requests = recordRequests('post', '/reports');
  await renderScreen('Reports');

  await pressButton(heading);

  await waitFor(() => expect(requests.at(-1)?.body).toMatchObject(expectedOrder));
});

it('reveals a hidden column when sorting by it', async () => {
  await renderScreen('Reports');

  await pressButton('Sort by');
  await pressByRole('radio', 'Idle');

  expect(await screen.findByText('1:05')).toBeOnTheScreen();
});

it('appends the next page without repeating a row', async () => {
  mockReport({ nextCursor: 'page-2' });
  const items = [
    buildReportRow(),
    buildReportRow({ vehicleId: 'vehicle-2', vehicleName: 'Truck 12' }),
  ];
  mockServer.use(
    http.get('/reports/{report_id}/rows', ({ response }) =>
      response(200).json({ items, nextCursor: null }),
    ),
  );

  await renderScreen('Reports');

  expect(await screen.findByText('Truck 12')).toBeOnTheScreen();
  expect(screen.getAllByText('Van 07')).toHaveLength(1);
});

it("shows an activity row's first start and last stop in local time", async () => {
  await renderScreen('Reports');
  await pressByRole('tab', 'Activity');

  await pressButton(/Van 07/);

  const sheet = within(screen.getByTestId('sheet'));
  expect(sheet.getByText('07:05')).toBeOnTheScreen();
  expect(sheet.getByText('24:00')).toBeOnTheScreen();
});

it.each([
  [
    'a preset',
    'radio',
    'Last month',
    { type: 'utilisation', from: '2026-12-01T05:00:00.000Z', to: '2027-01-01T05:00:00.000Z' },
  ],
  [
    'a recent report',
    'button',
    /2 – 3 Jan/,
    { type: 'activity', from: '2027-01-02T05:00:00.000Z', to: '2027-01-04T05:00:00.000Z' },
  ],
])('opens %s', async (_, role, name, expectedRequest) => {
  const requests = recordRequests('post', '/reports');
  await renderScreen('Reports');

  await pressButton('Choose a range');
  await pressByRole(role, name);

  await waitFor(() => expect(requests.at(-1)?.body).toMatchObject(expectedRequest));
});

it('offers another range instead of sharing an empty report', async () => {
  mockReport({ rows: [] });

  await renderScreen('Reports');

  expect(await screen.findByRole('button', { name: 'Choose another range' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it("e-mails the report in the screen's unit and order", async () => {
  const requests = recordRequests('post', '/reports/report-utilisation/share');
  await renderScreen('Reports', { deviceSettings: { distanceUnit: 'mi' } });

  await emailReport();

  expect(await screen.findByText('Report sent to 1 person')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    recipientIds: ['user-inspector'],
    distanceUnit: 'mi',
    sort: 'utilisation',
    descending: true,
  });
});

it('keeps the recipients when sending fails', async () => {
  failRequests('post', '/reports/report-utilisation/share', {
    status: 502,
    code: 'mail_delivery_failed',
  });
  await renderScreen('Reports');

  await emailReport();

  expect(await screen.findByText(/Report not sent. The mail server/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Ines Duarte/ })).toBeChecked();
});

it('names a recipient whom the mail server refused', async () => {
  const refusedRecipients = REPORT_RECIPIENTS.slice(1);
  mockServer.use(
    http.post('/reports/{report_id}/share', ({ response }) =>
      response(200).json({ refusedRecipients }),
    ),
  );
  await renderScreen('Reports');

  await emailReport();

  expect(await screen.findByText(/except Ines Duarte/)).toBeOnTheScreen();
});

it('passes the CSV to the share sheet with a byte order mark', async () => {
  const { services } = await renderScreen('Reports');

  await pressButton('Share');
  await pressButton('Save or open in an app');

  await waitFor(() =>
    expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
      name: 'utilisation-2027-01-02-to-2027-01-03.csv',
      mimeType: 'text/csv',
      content: '\uFEFFVehicle,Trips\r\nVan 07,41\r\n',
    }),
  );
});

it('disables sharing offline', async () => {
  await renderScreen('Reports');
  await screen.findByText('Van 07');

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});
