import { createBugsnagReporter } from './crash-reporter';

const mockSendEvent = jest.fn();

jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent }));

const API_KEY = '0123456789abcdef0123456789abcdef';

function getSentEvent() {
  return JSON.parse(JSON.stringify(mockSendEvent.mock.lastCall[0].events[0]));
}

beforeEach(() => {
  mockSendEvent.mockClear();
  jest.spyOn(console, 'debug').mockImplementation();
});

it('identifies the user by id and role only', () => {
  const reporter = createBugsnagReporter(API_KEY);
  const user = { id: 'user-1', role: 'dispatcher', email: 'noor@lakeshore.example' } as const;
  reporter.setUser(user);

  reporter.reportError(new Error('render failed'));

  expect(getSentEvent().user).toEqual({ id: 'user-1' });
  expect(getSentEvent().metaData.user).toEqual({ role: 'dispatcher' });
});

it('sends no device id for a signed-out user', () => {
  createBugsnagReporter(API_KEY).reportError(new Error('render failed'));

  expect(getSentEvent().user).toEqual({});
  expect(getSentEvent().device).not.toHaveProperty('id');
});

it('sends nothing without an API key', () => {
  createBugsnagReporter('').reportError(new Error('render failed'));

  expect(mockSendEvent).not.toHaveBeenCalled();
});
