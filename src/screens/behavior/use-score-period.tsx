import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet, SegmentedControl } from '@/components/ui';
import { DEFAULT_SCORE_DAY_COUNT, MAX_RANGE_DAY_COUNT } from '@/constants/periods';
import { useFormatters } from '@/hooks/use-formatters';
import { countDays, getTrailingDayRange, type Day, type DayRange } from '@/utils/days';

const PRESET_DAY_COUNTS = [DEFAULT_SCORE_DAY_COUNT, 30];

/** A number is that many days up to today, so the range moves on at midnight. */
type Period = number | DayRange;

/** The days can come from a link, so the range may be incomplete, reversed or too long. */
function getInitialPeriod({ firstDay, lastDay }: Partial<DayRange>, today: Day): Period {
  if (!firstDay || !lastDay) return DEFAULT_SCORE_DAY_COUNT;
  const dayCount = countDays({ firstDay, lastDay });
  if (lastDay === today && PRESET_DAY_COUNTS.includes(dayCount)) return dayCount;
  const isValid = dayCount >= 1 && dayCount <= MAX_RANGE_DAY_COUNT;
  return isValid ? { firstDay, lastDay } : DEFAULT_SCORE_DAY_COUNT;
}

/** Returns the selected range and the header control that changes it. */
export function useScorePeriod(initialRange: Partial<DayRange> = {}) {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const [period, setPeriod] = useState(() => getInitialPeriod(initialRange, today));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPreset = typeof period === 'number';
  const range = isPreset ? getTrailingDayRange(today, period) : period;

  const presetOptions = PRESET_DAY_COUNTS.map((count) => ({
    value: count,
    label: t('behavior.period.days', { count }),
  }));
  const periodControl = (
    <>
      <SegmentedControl<number | 'custom'>
        variant="header"
        accessibilityLabel={t('behavior.period.label')}
        options={[...presetOptions, { value: 'custom', label: t('behavior.period.custom') }]}
        value={isPreset ? period : 'custom'}
        onChange={(value) => (value === 'custom' ? setIsSheetOpen(true) : setPeriod(value))}
      />
      <DateRangeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('behavior.period.choose')}
        value={range}
        onChange={setPeriod}
        maxDay={today}
        maxDayCount={MAX_RANGE_DAY_COUNT}
      />
    </>
  );

  return { range, periodControl };
}
