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
  onAdd: () => void;
}

export function OperatorPickerSheet({
  isOpen,
  onClose,
  slot,
  operatorId,
  onChange,
  onAdd,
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
      icon: 'remove',
      tone: 'grey',
    });
  }

  function selectOption(value: string | null) {
    if (value !== operatorId) onChange(operators.find(({ id }) => id === value) ?? null);
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t(`vehicles.${slot}`)}
      options={options}
      value={operatorId}
      requiresNetwork
      onChange={selectOption}
      search={{
        placeholder: t('operators.search'),
        ...searchInput,
        query,
        addAction: { label: t('operators.addNew'), onPress: onAdd },
      }}
    />
  );
}
