import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  DividedRows,
  KeyValueRow,
  Sheet,
  Text,
  type SheetControlProps,
} from '@/components/ui';
import { PlateBadge } from '@/components/vehicles/plate-badge';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { ReportRow, ReportType } from '@/types/api';
import { formatDay, type DayRange } from '@/utils/days';

import { COLUMNS_BY_TYPE, formatCellWithUnit } from './report-columns';

interface ReportRowSheetProps extends SheetControlProps {
  row: ReportRow;
  type: ReportType;
  range: DayRange;
}

/** Every figure of one row, including the columns that the table has no room for. */
export function ReportRowSheet({ row, type, range, ...sheetProps }: ReportRowSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openScreen = useOpenScreen();
  const columns = COLUMNS_BY_TYPE[type].filter(
    (column) => column !== 'vehicle' && column !== 'day',
  );

  function openTrips() {
    sheetProps.onClose();
    const lastUsedDay = row.lastStopAt ? formatters.getDay(row.lastStopAt) : range.lastDay;
    openScreen('Trips', { vehicleId: row.vehicleId, date: row.day ?? lastUsedDay });
  }

  return (
    <Sheet {...sheetProps} title={row.vehicleName}>
      <View style={styles.subtitle}>
        <PlateBadge plate={row.plate} />
        <Text color="textSecondary">
          {row.day ? formatDay(row.day) : formatters.formatDayRange(range)}
        </Text>
      </View>
      <DividedRows>
        {columns.map((column) => (
          <KeyValueRow
            key={column}
            label={t(`reports.columns.${column}`)}
            value={formatCellWithUnit(row, column, formatters)}
          />
        ))}
      </DividedRows>
      {row.usedDayCount > 0 && (
        <Button
          variant="tonal"
          icon="trail-sign-outline"
          label={t('reports.table.viewTrips')}
          onPress={openTrips}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
