import { buildAlert } from '@dev/mock-api/data/alerts';

import { formatAlertTitle } from './alert-text';
import { createFormatters } from './formatters';

it.each([
  [{ kind: 'enter' }, 'Entered Rail Yard'],
  [{ kind: 'exit' }, 'Left Rail Yard'],
  [{ kind: 'speeding', value: 72, limit: 60 }, '72 km/h in a 60 zone'],
  [{ kind: 'harsh_brake' }, 'Harsh braking'],
  [{ kind: 'harsh_accel' }, 'Harsh acceleration'],
  [{ kind: 'idle', value: 75 }, 'Idle for 1 h 15 min'],
  [{ kind: 'device_offline' }, 'Tracker went offline'],
  [{ kind: 'sos' }, 'SOS button pressed'],
  [{ kind: 'power_cut' }, 'Tracker lost power'],
] as const)('titles %j as "%s"', (overrides, expectedTitle) => {
  expect(formatAlertTitle(buildAlert(overrides), createFormatters('km', 'UTC'))).toBe(
    expectedTitle,
  );
});

it('converts both the speed and the limit to miles', () => {
  const alert = buildAlert({ kind: 'speeding', value: 72, limit: 48.28 });

  expect(formatAlertTitle(alert, createFormatters('mi', 'UTC'))).toBe('45 mph in a 30 zone');
});
