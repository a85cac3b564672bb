import sumBy from 'lodash/sumBy';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import {
  AXIS_GAP,
  CHART_HEIGHT,
  PLOT_BOTTOM,
  type ChartBar,
  type ChartLayout,
} from './chart-layout';

const FONT_SIZE = 11;
const MAX_CORNER_RADIUS = 5;
const MIN_SEGMENT_HEIGHT = 1.5;
const SEGMENT_GAP = 1.5;
const UNSELECTED_OPACITY = 0.35;

interface ChartCanvasProps {
  bars: ChartBar[];
  layout: ChartLayout;
  selectedIndex: number | null;
}

export function ChartCanvas({ bars, layout, selectedIndex }: ChartCanvasProps) {
  const { colors, tones } = useAppTheme();
  const { width, plotLeft, barWidth, getY } = layout;

  function renderSegments({ segments }: ChartBar, centerX: number) {
    return segments.map(({ value, tone }, index) => {
      if (value === 0) return null;
      const baseValue = sumBy(segments.slice(0, index), 'value');
      const bottom = getY(baseValue) - (baseValue > 0 ? SEGMENT_GAP : 0);
      const height = Math.max(bottom - getY(baseValue + value), MIN_SEGMENT_HEIGHT);
      return (
        <Rect
          key={tone}
          x={centerX - barWidth / 2}
          y={bottom - height}
          width={barWidth}
          height={height}
          rx={Math.min(MAX_CORNER_RADIUS, barWidth / 3, height / 2)}
          fill={tones[tone].fill}
        />
      );
    });
  }

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <G fill={colors.textSecondary} fontFamily={fontFamilies.regular} fontSize={FONT_SIZE}>
        {layout.ticks.map(({ y, text }) => (
          <G key={y}>
            <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.divider} />
            <SvgText x={plotLeft - AXIS_GAP} y={y + FONT_SIZE / 3} textAnchor="end">
              {text}
            </SvgText>
          </G>
        ))}
        {layout.labels.map(({ x, text }) => (
          <SvgText key={x} x={x} y={PLOT_BOTTOM + AXIS_GAP + FONT_SIZE} textAnchor="middle">
            {text}
          </SvgText>
        ))}
      </G>
      {bars.map((bar, index) => (
        <G
          key={bar.firstDay}
          opacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY}
        >
          {renderSegments(bar, layout.getCenterX(index))}
        </G>
      ))}
    </Svg>
  );
}
