import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  DateRangeSheet,
  DividedRows,
  IconTile,
  ListRow,
  QueryState,
  SectionHeader,
  Sheet,
  SkeletonRow,
  type IconName,
  type SheetControlProps,
} from '@/components/ui';
import { MAX_RANGE_DAY_COUNT } from '@/constants/periods';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecentReports } from '@/hooks/use-reports';
import type { ReportType } from '@/types/api';
import type { DayRange } from '@/utils/days';
import { joinDetails } from '@/utils/text';

import { listRangePresets } from './range-presets';

const TYPE_ICONS: Record<ReportType, IconName> = {
  utilisation: 'pie-chart-outline',
  activity: 'bar-chart-outline',
};

export interface ReportSelection {
  type: ReportType;
  range: DayRange;
}

function RecentReports({ onSelect }: { onSelect: (selection: ReportSelection) => void }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDayRange } = useFormatters();
  const query = useRecentReports();
  if (query.data?.items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('reports.recent')} />
      <QueryState compact query={query} hasBanner={false} skeleton={<SkeletonRow />}>
        {({ items }) => (
          <DividedRows>
            {items.map(({ id, type, firstDay, lastDay, openedAt }) => (
              <ListRow
                key={id}
                title={formatDayRange({ firstDay, lastDay })}
                subtitle={joinDetails(t(`reports.types.${type}`), formatDateTime(openedAt))}
                left={<IconTile icon={TYPE_ICONS[type]} />}
                onPress={() => onSelect({ type, range: { firstDay, lastDay } })}
              />
            ))}
          </DividedRows>
        )}
      </QueryState>
    </>
  );
}

interface RangeSheetProps extends SheetControlProps {
  value: ReportSelection;
  onChange: (selection: ReportSelection) => void;
}

export function RangeSheet({ value, onChange, ...sheetProps }: RangeSheetProps) {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const presets = listRangePresets(today);
  const selectedPreset = presets.find(({ range }) => isEqual(range, value.range));

  function selectReport(selection: ReportSelection) {
    sheetProps.onClose();
    onChange(selection);
  }

  function openCalendar() {
    sheetProps.onClose();
    setIsCalendarOpen(true);
  }

  return (
    <>
      <Sheet {...sheetProps} title={t('reports.range.title')}>
        <ChipRow wrap>
          {presets.map(({ name, range }) => (
            <Chip
              key={name}
              role="radio"
              label={t(`reports.presets.${name}`)}
              selected={name === selectedPreset?.name}
              onPress={() => selectReport({ ...value, range })}
            />
          ))}
          <Chip
            role="radio"
            icon="calendar-outline"
            label={t('reports.range.custom')}
            selected={!selectedPreset}
            onPress={openCalendar}
          />
        </ChipRow>
        <RecentReports onSelect={selectReport} />
      </Sheet>
      <DateRangeSheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={t('reports.range.custom')}
        value={value.range}
        onChange={(range) => onChange({ ...value, range })}
        maxDay={today}
        maxDayCount={MAX_RANGE_DAY_COUNT}
      />
    </>
  );
}
