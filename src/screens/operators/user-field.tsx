import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, OptionSheet, SelectField, type Option } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useLinkableUsers } from '@/hooks/use-operators';
import { useSheetSearch } from '@/hooks/use-sheet-search';
import type { OperatorRead } from '@/types/api';
import { joinDetails } from '@/utils/text';

interface UserFieldProps {
  /** The stored record. The server does not list its user as linkable. */
  operator: OperatorRead | undefined;
  userId: string | null;
  error: string | undefined;
  onChange: (userId: string | null) => void;
}

function buildOption(id: string, name: string, description?: string): Option<string | null> {
  return {
    value: id,
    label: name,
    description,
    left: <Avatar name={name} size={sizes.menuTile} />,
  };
}

export function UserField({ operator, userId, error, onChange }: UserFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [userName, setUserName] = useState(operator?.userName);
  const { search, searchInput, closeSheet } = useSheetSearch(() => setIsPickerOpen(false));
  const query = useLinkableUsers(search, { enabled: isPickerOpen });

  const options = (query.data ?? []).map(({ id, name, email, role }) =>
    buildOption(id, name, joinDetails(t(`labels.role.${role}`), email)),
  );
  if (!search) {
    if (operator?.userId && operator.userName) {
      options.unshift(buildOption(operator.userId, operator.userName));
    }
    options.unshift({
      value: null,
      label: t('operators.noUser'),
      description: t('operators.form.noUserHint'),
      icon: 'remove',
      tone: 'grey',
    });
  }

  function selectUser(selectedId: string | null, { label }: Option<string | null>) {
    setUserName(selectedId && label);
    onChange(selectedId);
  }

  return (
    <>
      <SelectField
        label={t('operators.user')}
        icon="phone-portrait-outline"
        valueLabel={userName}
        placeholder={t('operators.noUser')}
        hint={t('operators.form.userHint')}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={closeSheet}
        title={t('operators.user')}
        options={options}
        value={userId}
        onChange={selectUser}
        search={{ placeholder: t('operators.form.userSearch'), ...searchInput, query }}
      />
    </>
  );
}
