import { useTranslation } from 'react-i18next';

import type { OperatorSlot } from '@/components/assets/use-operator-assignment';
import { Avatar, OptionSheet, type Option, type SheetControlProps } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useOperators } from '@/hooks/use-operators';
import { useSheetSearch } from '@/hooks/use-sheet-search';
import type { OperatorRead } from '@/types/api';
import { joinDetails } from '@/utils/text';

interface OperatorPickerSheetProps extends SheetControlProps {
  slot: OperatorSlot;
  operatorId: string | null;
  onChange: (operator: OperatorRead | null) => void;
}

export function OperatorPickerSheet({
  isOpen,
  onClose,
  slot,
  operatorId,
  onChange,
}: OperatorPickerSheetProps) {
  const { t } = useTranslation();
  const { search, searchInput, closeSheet } = useSheetSearch(onClose);
  const query = useOperators({ search, status: 'active' }, { enabled: isOpen });
  const operators = query.data ?? [];

  const options = operators.map<Option<string | null>>(({ id, name, role, vehicles }) => ({
    value: id,
    label: name,
    description: joinDetails(t(`labels.role.${role}`), ...vehicles.map((vehicle) => vehicle.name)),
    left: <Avatar name={name} size={sizes.menuTile} />,
  }));
  if (!search) {
    options.unshift({
      value: null,
      label: t(`vehicles.assignment.none.${slot}`),
      description: operators.length === 0 ? t('operators.noneToAssign') : null,
      icon: 'remove',
      tone: 'grey',
    });
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t(`vehicles.${slot}`)}
      options={options}
      value={operatorId}
      onChange={(selectedId) => onChange(operators.find(({ id }) => id === selectedId) ?? null)}
      search={{ placeholder: t('operators.search'), remote: { ...searchInput, query } }}
    />
  );
}
