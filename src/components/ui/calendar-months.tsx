import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { formatDay, listMonthStarts, type Day } from '@/utils/days';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface CalendarMonthsProps {
  /** A month is identified by its first day. */
  selectedMonth: Day;
  maxDay: Day | undefined;
  onMonthPress: (month: Day) => void;
}

export function CalendarMonths({ selectedMonth, maxDay, onMonthPress }: CalendarMonthsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('ui.calendar.chooseMonth')} style={styles.grid}>
      {listMonthStarts(selectedMonth).map((month) => {
        const isSelected = month === selectedMonth;
        return (
          <PressableScale
            key={month}
            role="radio"
            aria-label={formatDay(month, 'monthYear')}
            aria-checked={isSelected}
            disabled={maxDay !== undefined && month > maxDay}
            onPress={() => onMonthPress(month)}
            style={[styles.month, isSelected && styles.selected]}
          >
            <Text
              variant="rowTitle"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {formatDay(month, 'month')}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingTop: spacing.md },
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
