import { StyleSheet } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { MetricRow } from './widgets/metric-card';

function MetricSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width={96} />
      <Skeleton width={64} height={26} />
      <Skeleton height={20} />
    </Card>
  );
}

export function DashboardSkeleton() {
  return (
    <>
      <MetricRow>
        <MetricSkeleton />
      </MetricRow>
      <MetricRow>
        <MetricSkeleton />
        <MetricSkeleton />
      </MetricRow>
      <SkeletonGroup count={5} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.md },
});
