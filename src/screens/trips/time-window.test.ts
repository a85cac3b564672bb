import { parseTimeOfDay } from './time-window';

it.each([
  ['9', '09:00'],
  ['17', '17:00'],
  ['930', '09:30'],
  ['1730', '17:30'],
  [' 09:30 ', '09:30'],
  ['9.30', '09:30'],
  ['9,30', '09:30'],
  ['9 PM', '21:00'],
  ['12:15am', '00:15'],
  ['24:00', '00:00'],
])('parses %j as %s', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});

it.each(['25', '9:60', '12345', 'noonish', '-1'])('rejects %j', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
});
