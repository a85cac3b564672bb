import { getInitials } from './text';

it.each([
  [' maya  van Okafor ', 'MO'],
  ['Дев', 'Д'],
])('abbreviates %j to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
