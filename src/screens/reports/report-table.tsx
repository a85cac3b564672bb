import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableScale, Text } from '@/components/ui';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { ReportOrder } from '@/services/endpoints/reports';
import type { ReportColumn, ReportRow } from '@/types/api';

import { formatCell, formatCellWithUnit } from './report-columns';

const RELATIVE_WIDTHS: Partial<Record<ReportColumn, number>> = {
  vehicle: 1.7,
  trips: 0.9,
  distance: 1.2,
};

function getColumnStyle(column: ReportColumn) {
  return { flex: RELATIVE_WIDTHS[column] ?? 1 };
}

interface TableHeaderProps {
  columns: ReportColumn[];
  order: ReportOrder;
  onSort: (column: ReportColumn) => void;
}

export function TableHeader({ columns, order, onSort }: TableHeaderProps) {
  const { t } = useTranslation();
  const { distanceUnitLabel, speedUnitLabel } = useFormatters();
  const direction = order.descending ? 'descending' : 'ascending';
  return (
    <View style={styles.row}>
      {columns.map((column) => {
        const isSorted = column === order.sort;
        const heading = t(`reports.headings.${column}`, { distanceUnitLabel, speedUnitLabel });
        return (
          <PressableScale
            key={column}
            aria-label={t(`reports.table.${isSorted ? direction : 'sortByColumn'}`, {
              column: heading,
            })}
            accessibilityHint={t(`reports.columns.${column}`)}
            onPress={() => onSort(column)}
            style={[
              styles.heading,
              getColumnStyle(column),
              column !== 'vehicle' && styles.figureHeading,
            ]}
          >
            <Text
              variant="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {heading}
            </Text>
            {isSorted && (
              <Icon
                name={order.descending ? 'arrow-down' : 'arrow-up'}
                size={13}
                color="textSecondary"
              />
            )}
          </PressableScale>
        );
      })}
    </View>
  );
}

interface TableRowProps {
  columns: ReportColumn[];
  row: ReportRow;
  onPress: () => void;
}

export function TableRow({ columns, row, onPress }: TableRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const cellLabels = columns.map((column) =>
    t('reports.table.cell', {
      column: t(`reports.columns.${column}`),
      value: formatCellWithUnit(row, column, formatters),
    }),
  );
  return (
    <PressableScale aria-label={cellLabels.join(', ')} onPress={onPress} style={styles.row}>
      {columns.map((column) => {
        const isName = column === 'vehicle';
        return (
          <Text
            key={column}
            variant={isName ? 'label' : 'body'}
            align={isName ? 'left' : 'right'}
            tabular={!isName}
            numberOfLines={1}
            adjustsFontSizeToFit={!isName}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={getColumnStyle(column)}
          >
            {formatCell(row, column, formatters).value}
          </Text>
        );
      })}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  heading: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs / 2,
  },
  figureHeading: { justifyContent: 'flex-end' },
});
