import { parseDecimal } from './numbers';

it.each([
  [' 12.5 ', 12.5],
  ['12,5', 12.5],
  ['0,125', 0.125],
  ['1,500', 1500],
  ['1 500,5', 1500.5],
  ['', null],
  ['1,2,3', null],
  ['1e3', null],
])('parses %j as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
