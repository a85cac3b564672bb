import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Banner } from './banner';
import type { QueryResult } from './query-state';
import { Spinner } from './spinner';

/** The paging members are absent when the result is from `useQuery`. */
export interface PagedQueryResult extends QueryResult<unknown> {
  isRefetching: boolean;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
  isFetchingNextPage?: boolean;
}

export async function fetchNextPage(query: PagedQueryResult): Promise<void> {
  if (!query.hasNextPage) return;
  // Cancelling a running refetch would drop its changes, so the page is requested after it.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage?.({ cancelRefetch: false });
}

export function NextPageStatus({ query }: { query: PagedQueryResult }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <Spinner style={styles.footer} />;
  }
  if (query.isFetchNextPageError) {
    const action = { label: t('ui.retry'), onPress: () => fetchNextPage(query) };
    return <Banner message={t('ui.nextPageFailed')} action={action} style={styles.footer} />;
  }
  return null;
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
