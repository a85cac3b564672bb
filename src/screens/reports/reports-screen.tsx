import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardRow,
  DividedRows,
  OptionSheet,
  PagedList,
  RoundButton,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '@/components/ui';
import { useFormatters } from '@/hooks/use-formatters';
import { getReportRowKey, useReport } from '@/hooks/use-reports';
import type { ReportColumn, ReportRow, ReportType } from '@/types/api';
import { joinDetails } from '@/utils/text';

import { EmptyReport } from './empty-report';
import { getDefaultRange } from './range-presets';
import { RangeSheet, type ReportSelection } from './range-sheet';
import { COLUMNS_BY_TYPE, DEFAULT_ORDERS, getNextOrder, getVisibleColumns } from './report-columns';
import { ReportOverview, ReportSkeleton } from './report-overview';
import { ReportRowSheet } from './report-row-sheet';
import { TableHeader, TableRow } from './report-table';
import { ShareButton } from './share-button';

const REPORT_TYPES: ReportType[] = ['utilisation', 'activity'];

export function ReportsScreen() {
  const { t } = useTranslation();
  const { formatDayRange, getToday } = useFormatters();
  const [selection, setSelection] = useState<ReportSelection>(() => ({
    type: 'utilisation',
    range: getDefaultRange(getToday()),
  }));
  const [ordersByType, setOrdersByType] = useState(DEFAULT_ORDERS);
  const [openSheet, setOpenSheet] = useState<'range' | 'sort' | 'row' | null>(null);
  const [selectedRow, setSelectedRow] = useState<ReportRow>();
  const closeSheet = () => setOpenSheet(null);

  const { type, range } = selection;
  const order = ordersByType[type];
  const columns = getVisibleColumns(type, order);
  const query = useReport(type, range, order);
  const rows = query.data?.rows ?? [];
  const report = rows.length > 0 ? query.data : undefined;
  const vehicleCount = query.data?.totals.vehicleCount ?? 0;

  function sortByColumn(column: ReportColumn) {
    setOrdersByType({ ...ordersByType, [type]: getNextOrder(order, column) });
  }

  function openRow(row: ReportRow) {
    setSelectedRow(row);
    setOpenSheet('row');
  }

  const header = report && (
    <>
      <ReportOverview report={report} />
      <SectionHeader
        title={t(`reports.table.${type}`)}
        link={{ label: t('reports.table.sortBy'), onPress: () => setOpenSheet('sort') }}
      />
    </>
  );

  return (
    <Screen
      title={t('reports.title')}
      subtitle={joinDetails(
        formatDayRange(range),
        vehicleCount > 0 && t('reports.vehicleCount', { count: vehicleCount }),
      )}
      actions={
        <RoundButton
          icon="calendar-outline"
          label={t('reports.range.title')}
          onPress={() => setOpenSheet('range')}
        />
      }
      accessory={
        <SegmentedControl
          variant="header"
          accessibilityLabel={t('reports.typeLabel')}
          options={REPORT_TYPES.map((value) => ({ value, label: t(`reports.types.${value}`) }))}
          value={type}
          onChange={(nextType) => setSelection({ type: nextType, range })}
        />
      }
      footer={report && <ShareButton report={report} order={order} />}
    >
      <PagedList
        // Another report starts at the top, with no bar selected.
        key={[type, range.firstDay, range.lastDay].join()}
        query={query}
        data={rows}
        layout="rows"
        header={header}
        skeleton={<ReportSkeleton />}
        empty={
          <EmptyReport hasVehicles={vehicleCount > 0} onChangeRange={() => setOpenSheet('range')} />
        }
        keyExtractor={getReportRowKey}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <DividedRows>
              {index === 0 && <TableHeader columns={columns} order={order} onSort={sortByColumn} />}
              <TableRow columns={columns} row={item} onPress={() => openRow(item)} />
            </DividedRows>
          </CardRow>
        )}
      />
      <RangeSheet
        isOpen={openSheet === 'range'}
        onClose={closeSheet}
        value={selection}
        onChange={setSelection}
      />
      <OptionSheet
        isOpen={openSheet === 'sort'}
        onClose={closeSheet}
        title={t('reports.table.sortBy')}
        options={COLUMNS_BY_TYPE[type].map((value) => ({
          value,
          label: t(`reports.columns.${value}`),
        }))}
        value={order.sort}
        onChange={sortByColumn}
      />
      {selectedRow && (
        <ReportRowSheet
          isOpen={openSheet === 'row'}
          onClose={closeSheet}
          row={selectedRow}
          {...selection}
        />
      )}
    </Screen>
  );
}
