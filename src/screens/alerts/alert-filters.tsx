import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SEVERITY_APPEARANCE } from '@/components/alerts/alert-presentation';
import { Chip, ChipRow, DateRangeSheet, MultiOptionSheet, OptionSheet } from '@/components/ui';
import { VehiclePickerSheet } from '@/components/vehicles/vehicle-picker-sheet';
import { SEVERITIES } from '@/constants/severity';
import { usePermission } from '@/context/session';
import { useFormatters } from '@/hooks/use-formatters';
import { ALERT_PERIODS, type AlertFilter } from '@/utils/alert-filter';

import { useFilterLabels } from './use-alert-filter';

type SheetName = 'period' | 'dates' | 'severity' | 'vehicle';

const PERIOD_OPTIONS = [...ALERT_PERIODS, 'custom'] as const;

export interface AlertFiltersProps {
  filter: AlertFilter;
  onChange: (changes: Partial<AlertFilter>) => void;
}

export function AlertFilters({ filter, onChange }: AlertFiltersProps) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const canAcknowledge = usePermission('acknowledge_alerts');
  const labels = useFilterLabels(filter);
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const { period, severities, vehicleId, needsAttention } = filter;

  function getSheetProps(name: SheetName) {
    return { isOpen: openSheetName === name, onClose: () => setOpenSheetName(null) };
  }

  return (
    <>
      <ChipRow wrap>
        {(['period', 'severity', 'vehicle'] as const).map((name) => (
          <Chip
            key={name}
            isDropdown
            label={labels[name] || t(`alerts.filters.${name}`)}
            selected={labels[name] !== ''}
            onPress={() => setOpenSheetName(name)}
          />
        ))}
        {canAcknowledge && (
          <Chip
            role="checkbox"
            label={t('alerts.filters.needsAttention')}
            selected={needsAttention}
            onPress={() => onChange({ needsAttention: !needsAttention })}
          />
        )}
      </ChipRow>
      <OptionSheet
        {...getSheetProps('period')}
        title={t('alerts.filters.period')}
        options={PERIOD_OPTIONS.map((value) => ({ value, label: t(`alerts.periods.${value}`) }))}
        value={typeof period === 'string' ? period : 'custom'}
        onChange={(value) =>
          value === 'custom' ? setOpenSheetName('dates') : onChange({ period: value })
        }
      />
      <DateRangeSheet
        {...getSheetProps('dates')}
        title={t('alerts.periods.custom')}
        value={typeof period === 'string' ? null : period}
        maxDay={getToday()}
        onChange={(dayRange) => onChange({ period: dayRange })}
      />
      <MultiOptionSheet
        {...getSheetProps('severity')}
        title={t('alerts.filters.severity')}
        options={SEVERITIES.map((value) => ({
          value,
          label: t(`labels.severity.${value}`),
          ...SEVERITY_APPEARANCE[value],
        }))}
        values={severities}
        onChange={(values) => onChange({ severities: values })}
      />
      <VehiclePickerSheet
        {...getSheetProps('vehicle')}
        vehicleId={vehicleId}
        noneLabel={t('alerts.filters.allVehicles')}
        onChange={(vehicle) => onChange({ vehicleId: vehicle?.id })}
      />
    </>
  );
}
