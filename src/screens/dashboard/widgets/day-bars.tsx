import { View } from 'react-native';

import { applyOpacity, sizes } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

export const DAY_BAR_GAP = 5;
const MIN_BAR_HEIGHT = 3;

interface DayBarsProps {
  /** One value per day. The last is today's and is highlighted. */
  values: number[];
  height?: number;
}

export function DayBars({ values, height = sizes.pill }: DayBarsProps) {
  const styles = useStyles();
  const maxValue = Math.max(...values, 1);
  return (
    <View style={[styles.bars, { height }]}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index === values.length - 1 && styles.todayBar,
            { height: Math.max(MIN_BAR_HEIGHT, (height * value) / maxValue) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: DAY_BAR_GAP },
  bar: { flex: 1, borderRadius: 4, backgroundColor: applyOpacity(tones.green.fill, 0.26) },
  todayBar: { backgroundColor: tones.green.fill },
}));
