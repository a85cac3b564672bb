import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';

import { ErrorState } from './error-state';
import { SkeletonGroup } from './skeleton';
import { StaleDataBanner } from './stale-data-banner';

/** The members of a `useQuery` or `useInfiniteQuery` result that decide what is rendered. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  isRefetchError: boolean;
  refetch: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** Omit it to render only the banner and the loading and error states. */
  children?: (data: Data) => ReactNode;
  /** Search and filters, below the offline banner. Stays mounted in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Uses the small error state, for a section or a sheet. */
  compact?: boolean;
  /** Set to false on a screen's secondary queries, so that the offline banner shows once. */
  hasBanner?: boolean;
}

/**
 * Renders the loading, error, empty and offline states of a query. It adds no layout of its own,
 * so it belongs inside `ScrollContent` or `SheetContent`.
 */
export function QueryState<Data>({
  query,
  children,
  header,
  skeleton = <SkeletonGroup />,
  isEmpty,
  empty,
  compact,
  hasBanner = true,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error } = query;
  const isStale = data !== undefined && (isOffline || query.isRefetchError);
  const retryQuery = () => void query.refetch();

  function renderBody() {
    if (data !== undefined) {
      return isEmpty?.(data) ? empty : children?.(data);
    }
    if (error) {
      return <ErrorState error={error} onRetry={retryQuery} compact={compact} />;
    }
    return (
      <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }

  return (
    <>
      {hasBanner && isStale && (
        <StaleDataBanner
          updatedAt={query.dataUpdatedAt}
          isOffline={isOffline}
          onRetry={retryQuery}
        />
      )}
      {header}
      {renderBody()}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
