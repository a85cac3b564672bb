import range from 'lodash/range';

import { shiftDay } from '@/utils/days';

import { buildChartLayout, type ChartBar } from './chart-layout';

const SMALL_PHONE_CHART_WIDTH = 256;

function buildLayout(dayCount: number, value: number) {
  const bars = range(dayCount).map((index): ChartBar => {
    const day = shiftDay('2027-01-01', index);
    return { firstDay: day, lastDay: day, segments: [{ value, tone: 'green' }], details: [] };
  });
  return buildChartLayout(bars, 'day', SMALL_PHONE_CHART_WIDTH, 1);
}

it.each([
  [1, ['Fri']],
  [7, ['Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu']],
  [31, ['1 Jan', '8 Jan', '15 Jan', '22 Jan']],
])('keeps only the labels that fit for %i days', (dayCount, expected) => {
  expect(buildLayout(dayCount, 153).labels.map(({ text }) => text)).toEqual(expected);
});

it.each([
  [153, ['0', '80', '160']],
  [0, ['0', '0.5', '1']],
])('rounds the value axis up from %i', (value, expected) => {
  expect(buildLayout(7, value).ticks.map(({ text }) => text)).toEqual(expected);
});

it('maps a touch on the axis labels to the first bar', () => {
  expect(buildLayout(7, 153).getIndexAt(0)).toBe(0);
});
