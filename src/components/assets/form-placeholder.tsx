import type { UseQueryResult } from '@tanstack/react-query';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';

import { QueryState, Screen, ScrollContent, Skeleton } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';

const FIELD_COUNT = 4;

function FormSkeleton() {
  return range(FIELD_COUNT).map((index) => (
    <View key={index} style={styles.field}>
      <Skeleton width="25%" />
      <Skeleton height={sizes.control} radius={radii.control} />
    </View>
  ));
}

/** Replaces an edit form while its record is loading or has failed to load. */
export function FormPlaceholder({ title, query }: { title: string; query: UseQueryResult }) {
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryState query={query} skeleton={<FormSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingTop: spacing.sm },
});
