import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardRow,
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  SkeletonGroup,
} from '@/components/ui';
import { ROLES } from '@/constants/roles';
import { useCurrentUser } from '@/context/session';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useUsers } from '@/hooks/use-users';
import type { Role } from '@/types/api';

import { UserRow } from './user-row';

export function UsersScreen() {
  const { t } = useTranslation();
  const { workspace } = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const search = useDebouncedValue(searchText.trim());
  const query = useUsers({ search, role });
  const users = query.data ?? [];

  function clearFilters() {
    setSearchText('');
    setRole(null);
  }

  const header = (
    <>
      <SearchField
        placeholder={t('users.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow>
        {[null, ...ROLES].map((value) => (
          <Chip
            key={value ?? 'all'}
            role="radio"
            label={value ? t(`labels.role.${value}`) : t('users.allRoles')}
            selected={value === role}
            onPress={() => setRole(value)}
          />
        ))}
      </ChipRow>
    </>
  );

  // The unfiltered list always holds the signed-in user.
  const emptyState = (
    <EmptyState
      icon="search-outline"
      title={t('ui.noMatches')}
      message={t('users.noMatches')}
      action={{ label: t('users.clearFilters'), onPress: clearFilters }}
    />
  );

  return (
    <Screen title={t('users.title')} subtitle={workspace.name}>
      <PagedList
        query={query}
        data={users}
        layout="rows"
        header={header}
        empty={query.isPlaceholderData ? <SkeletonGroup /> : emptyState}
        keyExtractor={(user) => user.id}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === users.length - 1}>
            <UserRow user={item} />
          </CardRow>
        )}
      />
    </Screen>
  );
}
