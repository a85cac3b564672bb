import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildAdjustableProps, Text } from '@/components/ui';
import { MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { ChartInterval } from '@/types/api';

import { ChartCanvas } from './chart-canvas';
import { buildChartLayout, CHART_HEIGHT, type ChartBar, type ChartLayout } from './chart-layout';

/** Beside the bar, on the side that has more room. */
function getTooltipPosition({ width, barWidth, getCenterX }: ChartLayout, index: number) {
  const centerX = getCenterX(index);
  const offset = barWidth / 2 + spacing.xs;
  return centerX > width / 2 ? { right: width - centerX + offset } : { left: centerX + offset };
}

interface PeriodChartProps {
  bars: ChartBar[];
  interval: ChartInterval;
  accessibilityLabel: string;
  /** The value axis reaches at least this far. */
  minAxisValue?: number;
}

/** A bar per day, week or month. Bars can be narrow, so the whole chart is one touch target. */
export function PeriodChart({
  bars,
  interval,
  accessibilityLabel,
  minAxisValue = 1,
}: PeriodChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayLabel, formatDayRange } = useFormatters();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const layout = buildChartLayout(bars, interval, width, minAxisValue);

  const bar = selectedIndex === null ? undefined : bars.at(selectedIndex);
  const tooltipLines = bar && [
    interval === 'day' ? formatDayLabel(bar.firstDay) : formatDayRange(bar),
    ...bar.details,
  ];

  function toggleBarAt(x: number) {
    const index = layout.getIndexAt(x);
    setSelectedIndex(index === selectedIndex ? null : index);
  }

  function selectAdjacentBar(direction: number) {
    setSelectedIndex(clamp((selectedIndex ?? -1) + direction, 0, bars.length - 1));
  }

  return (
    <View
      {...buildAdjustableProps(selectAdjacentBar)}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={bars.length - 1}
      aria-valuenow={selectedIndex ?? 0}
      aria-valuetext={tooltipLines?.join(', ') ?? t('chart.prompt')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => toggleBarAt(nativeEvent.locationX)}
    >
      <View style={styles.content}>
        {width > 0 && <ChartCanvas bars={bars} layout={layout} selectedIndex={selectedIndex} />}
        {tooltipLines && selectedIndex !== null && (
          <View style={[styles.tooltip, getTooltipPosition(layout, selectedIndex)]}>
            {tooltipLines.map((line, index) => (
              <Text
                key={line}
                variant={index === 0 ? 'pill' : 'caption'}
                color="onInverseSurface"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {line}
              </Text>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // `locationX` is relative to the touched view, so no child may receive the touch.
  content: { height: CHART_HEIGHT, pointerEvents: 'none' },
  tooltip: {
    position: 'absolute',
    top: 0,
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.inverseSurface,
  },
}));
