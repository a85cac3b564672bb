import { View } from 'react-native';

import { buildStatusFigures } from '@/components/compliance/status-figures';
import { Card, Figure, PressableScale, Skeleton } from '@/components/ui';
import { COMPLIANCE_STATUS_TONES } from '@/constants/compliance';
import { spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import type { ComplianceStatus, ComplianceSummary } from '@/types/api';
import { joinDetails } from '@/utils/text';

interface StatusCountsProps {
  summary: ComplianceSummary;
  selectedStatus: ComplianceStatus | null;
  /** Receives null when the selected status is pressed again. */
  onChange: (status: ComplianceStatus | null) => void;
}

export function StatusCounts({ summary, selectedStatus, onChange }: StatusCountsProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={styles.row}>
      {buildStatusFigures(summary).map(({ status, ...figure }) => (
        <PressableScale
          key={status}
          role="radio"
          aria-label={joinDetails(figure.label, figure.value)}
          aria-checked={status === selectedStatus}
          style={styles.button}
          onPress={() => onChange(status === selectedStatus ? null : status)}
        >
          <Card style={[styles.card, status === selectedStatus && styles.selectedCard]}>
            <Figure size={isNarrow ? 'small' : 'medium'} {...figure} />
          </Card>
        </PressableScale>
      ))}
    </View>
  );
}

export function StatusCountsSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Object.keys(COMPLIANCE_STATUS_TONES).map((status) => (
        <Card key={status} style={styles.skeletonCard}>
          <Skeleton width="40%" height={22} />
          <Skeleton width="80%" height={12} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
  card: {
    paddingVertical: 11,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  skeletonCard: { flex: 1, gap: spacing.sm },
  selectedCard: { borderColor: colors.brand },
}));
