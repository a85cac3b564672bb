import { createUnitInputs } from './unit-inputs';

it.each([
  ['km', 'radius', ' 1,500 ', 1500],
  ['km', 'speedLimit', '12,5', 12.5],
  ['mi', 'radius', '1000', 304.8],
  ['mi', 'speedLimit', '25', 40.2336],
  ['mi', 'radius', '164', 50],
  ['mi', 'speedLimit', '124.3', 200],
] as const)('in %s, parses %s "%s" as %d', (distanceUnit, field, text, expectedValue) => {
  expect(createUnitInputs(distanceUnit)[field].parseText(text)).toBe(expectedValue);
});

it.each([
  ['radius', ''],
  ['radius', 'abc'],
  ['radius', '49'],
  ['radius', '50001'],
  ['speedLimit', '4,9'],
  ['speedLimit', '201'],
] as const)('rejects %s "%s"', (field, text) => {
  expect(createUnitInputs('km')[field].parseText(text)).toBeNull();
});

it("states the range in the user's unit", () => {
  expect(createUnitInputs('mi').radius.errorMessage).toBe('Enter 164 to 164,042 ft.');
});
