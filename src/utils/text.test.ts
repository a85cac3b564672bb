import { getInitials, preventOrphan } from './text';

it.each([
  [' maya  van Okafor ', 'MO'],
  ['Дев', 'Д'],
])('abbreviates %j to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  ['Archive Van 07?', 'Archive Van\u00A007?'],
  ['Archive Dev Raman?', 'Archive Dev Raman?'],
])('binds only a short last word of %j', (text, expected) => {
  expect(preventOrphan(text)).toBe(expected);
});
