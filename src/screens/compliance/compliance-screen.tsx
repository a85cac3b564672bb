import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddDocumentSheet } from '@/components/compliance/add-document-sheet';
import { DocumentRow } from '@/components/compliance/document-row';
import { useRenewalSheet } from '@/components/compliance/use-renewal-sheet';
import {
  CardRow,
  EmptyState,
  PagedList,
  RoundButton,
  Screen,
  SearchField,
  SectionHeader,
} from '@/components/ui';
import { usePermission } from '@/context/session';
import { useComplianceItems, useComplianceSummary } from '@/hooks/use-compliance';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { ComplianceItemRead, ComplianceStatus } from '@/types/api';

import { StatusCounts, StatusCountsSkeleton } from './status-counts';

const MIN_SEARCHABLE_COUNT = 100;

export function ComplianceScreen() {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_compliance');
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<ComplianceStatus | null>(null);
  const [searchText, setSearchText] = useState('');
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const { renewalSheet, openRenewalSheet } = useRenewalSheet();

  const search = useDebouncedValue(searchText.trim());
  const itemsQuery = useComplianceItems({ status, search });
  const summaryQuery = useComplianceSummary();
  const summary = summaryQuery.data;
  const items = itemsQuery.data ?? [];
  const totalCount = summary ? summary.expiredCount + summary.dueSoonCount + summary.validCount : 0;
  const subtitle = summary && t('compliance.documentCount', { count: totalCount });
  const addAction = {
    icon: 'add' as const,
    label: t('compliance.add.title'),
    disabled: isOffline,
    onPress: () => setIsAddSheetOpen(true),
  };

  function clearFilters() {
    setStatus(null);
    setSearchText('');
  }

  /** The items are sorted by expiry, so each status is one contiguous group. */
  function renderItem({ item, index }: { item: ComplianceItemRead; index: number }) {
    const isFirst = items[index - 1]?.status !== item.status;
    const isLast = items[index + 1]?.status !== item.status;
    return (
      <>
        {isFirst && <SectionHeader isListItem title={t(`compliance.sections.${item.status}`)} />}
        <CardRow isFirst={isFirst} isLast={isLast}>
          <DocumentRow item={item} onPress={openRenewalSheet} />
        </CardRow>
      </>
    );
  }

  const filterControls = summary && totalCount > 0 && (
    <>
      <StatusCounts summary={summary} selectedStatus={status} onChange={setStatus} />
      {(totalCount >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField
          placeholder={t('compliance.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </>
  );

  const emptyState =
    status || search ? (
      <EmptyState
        icon="search-outline"
        title={t('compliance.noMatches.title')}
        action={{ label: t('compliance.noMatches.action'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="document-text-outline"
        title={t('compliance.empty.title')}
        message={t(canEdit ? 'compliance.empty.editorMessage' : 'compliance.empty.readerMessage')}
        action={canEdit ? addAction : undefined}
      />
    );

  return (
    <Screen
      title={t('compliance.title')}
      subtitle={subtitle}
      actions={canEdit && <RoundButton {...addAction} />}
    >
      <PagedList
        query={{
          ...itemsQuery,
          refetch: (options) => Promise.all([itemsQuery.refetch(options), summaryQuery.refetch()]),
        }}
        data={items}
        layout="rows"
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        header={summaryQuery.isPending ? <StatusCountsSkeleton /> : filterControls}
        empty={emptyState}
      />
      {renewalSheet}
      <AddDocumentSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </Screen>
  );
}
