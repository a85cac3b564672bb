import range from 'lodash/range';

import type { AlertRead } from '@/types/api';
import { createFormatters } from '@/utils/formatters';
import { buildAlert, mockAlerts } from '@dev/mock-api/data/alerts';
import { buildCurrentUser, createMockSession } from '@dev/mock-api/data/sessions';
import { MOCK_API_BASE_URL } from '@dev/mock-api/http';
import { createFakeNotificationService } from '@dev/notifications/fake-notification-service';
import '@test/clock';
import '@test/mock-server';

import { setApiBaseUrl } from '../api-client';
import { endSession, startSession } from '../session-store';
import { checkMissedAlerts, notifyOfAlerts, stopNotifications } from './alert-notifier';

const FUTURE_TIMESTAMP = '2100-01-01T00:00:00.000Z';

const user = buildCurrentUser('dispatcher');
const service = createFakeNotificationService();
const context = { userId: user.id, service, formatters: createFormatters('km', 'UTC') };
const showAlertSpy = jest.spyOn(service, 'showAlert');

function buildAlerts(count: number, overrides: Partial<AlertRead> = {}) {
  return range(count).map((index) =>
    buildAlert({ id: `alert-${index}`, raisedAt: FUTURE_TIMESTAMP, ...overrides }),
  );
}

function listAudibleTitles() {
  return showAlertSpy.mock.calls.flatMap(([{ title, isSilent }]) => (isSilent ? [] : title));
}

beforeEach(async () => {
  setApiBaseUrl(MOCK_API_BASE_URL);
  await stopNotifications(service);
  await startSession(createMockSession(user));
  await checkMissedAlerts(context);
  showAlertSpy.mockClear();
});

it('notifies once when the socket and two checks deliver the same alert', async () => {
  mockAlerts.value = buildAlerts(1);

  await Promise.all([
    checkMissedAlerts(context),
    notifyOfAlerts(context, mockAlerts.value),
    checkMissedAlerts(context),
  ]);

  expect(listAudibleTitles()).toEqual(['Van 07: Entered Rail Yard']);
});

it('notifies again when an alert is upgraded to critical', async () => {
  const speeding = { kind: 'speeding', limit: 60 } as const;
  await notifyOfAlerts(context, buildAlerts(1, { ...speeding, severity: 'warning', value: 70 }));

  const upgrade = { ...speeding, value: 85, raisedAt: '2100-01-01T00:00:05Z' };
  await notifyOfAlerts(context, buildAlerts(1, upgrade));

  expect(listAudibleTitles()).toEqual([
    'Van 07: 70 km/h in a 60 zone',
    'Van 07: 85 km/h in a 60 zone',
  ]);
});

it('skips a severity that the user turned off', async () => {
  await notifyOfAlerts(context, buildAlerts(1, { severity: 'info' }));

  expect(showAlertSpy).not.toHaveBeenCalled();
});

it('summarizes a backlog of warnings without hiding a critical alert', async () => {
  mockAlerts.value = [
    ...buildAlerts(12, { severity: 'warning' }),
    ...buildAlerts(1, { id: 'sos', kind: 'sos' }),
  ];

  await checkMissedAlerts(context);

  expect(listAudibleTitles()).toEqual(['12 new warnings', 'Van 07: SOS button pressed']);
});

it('updates the summary silently while a burst continues', async () => {
  for (const alert of buildAlerts(20)) await notifyOfAlerts(context, [alert]);

  expect(listAudibleTitles()).toHaveLength(4);
  expect(service.delivered.get().at(-1)?.title).toBe('20 new critical alerts');
});

it('notifies separately again a minute after a burst', async () => {
  await notifyOfAlerts(context, buildAlerts(5));
  jest.advanceTimersByTime(60_000);

  await notifyOfAlerts(context, buildAlerts(1, { id: 'sos', kind: 'sos' }));

  expect(listAudibleTitles()).toEqual(['5 new critical alerts', 'Van 07: SOS button pressed']);
});

it('drops a response that arrives after sign-out', async () => {
  mockAlerts.value = buildAlerts(1);

  await Promise.all([checkMissedAlerts(context), endSession()]);

  expect(showAlertSpy).not.toHaveBeenCalled();
});
