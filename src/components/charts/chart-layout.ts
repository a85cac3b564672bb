import { scaleLinear } from 'd3-scale';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import type { Tone } from '@/constants/theme';
import type { ChartInterval } from '@/types/api';
import { formatDay, type DayRange } from '@/utils/days';
import { formatNumber } from '@/utils/numbers';

export const CHART_HEIGHT = 152;
export const PLOT_TOP = 8;
export const PLOT_BOTTOM = 128;
export const AXIS_GAP = 8;
const CHARACTER_WIDTH = 7;
const MAX_BAR_WIDTH = 40;
const BAR_WIDTH_RATIO = 0.6;
const MAX_WEEKDAY_LABEL_COUNT = 7;

export interface ChartBar extends DayRange {
  /** Stacked from the baseline up. */
  segments: { value: number; tone: Tone }[];
  /** Shown below the period while the bar is selected. */
  details: string[];
}

function listAxisLabels(bars: ChartBar[], interval: ChartInterval): string[] {
  if (interval === 'month') return bars.map((bar) => formatDay(bar.firstDay, 'month'));
  const isSingleWeek = interval === 'day' && bars.length <= MAX_WEEKDAY_LABEL_COUNT;
  return bars.map((bar) => formatDay(bar.firstDay, isSingleWeek ? 'weekday' : 'dayMonth'));
}

export function buildChartLayout(
  bars: ChartBar[],
  interval: ChartInterval,
  width: number,
  minAxisValue: number,
) {
  const maxValue = Math.max(minAxisValue, ...bars.map((bar) => sumBy(bar.segments, 'value')));
  const getY = scaleLinear([0, maxValue], [PLOT_BOTTOM, PLOT_TOP]).nice();
  const axisValue = getY.domain()[1];
  const ticks = [0, axisValue / 2, axisValue].map((value) => ({
    y: getY(value),
    text: formatNumber(value, 2),
  }));

  const plotLeft = Math.max(...ticks.map(({ text }) => text.length)) * CHARACTER_WIDTH + AXIS_GAP;
  const step = (width - plotLeft) / bars.length;
  const getCenterX = (index: number) => plotLeft + (index + 0.5) * step;

  const texts = listAxisLabels(bars, interval);
  const labelWidth = Math.max(...texts.map((text) => text.length)) * CHARACTER_WIDTH;
  const labelInterval = Math.ceil((labelWidth + AXIS_GAP) / step);
  const labels = texts
    .map((text, index) => ({ text, x: getCenterX(index) }))
    .filter(({ x }, index) => index % labelInterval === 0 && x + labelWidth / 2 <= width);

  return {
    width,
    plotLeft,
    barWidth: Math.min(step * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
    ticks,
    labels,
    getY,
    getCenterX,
    getIndexAt: (x: number) => clamp(Math.floor((x - plotLeft) / step), 0, bars.length - 1),
  };
}

export type ChartLayout = ReturnType<typeof buildChartLayout>;
