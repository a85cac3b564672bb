import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ListRow, Text, type IconName } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';
import { formatRelativeTime } from '@/utils/duration';

const AGE_RESOLUTION_MS = 15_000;

interface AssetCardProps {
  title: string;
  subtitle: string;
  left: ReactNode;
  pill: ReactNode;
  footer: { icon: IconName; text: string; timestamp?: string | null };
  onPress: () => void;
}

export function AssetCard({ footer, onPress, ...rowProps }: AssetCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow {...rowProps} style={styles.row} />
      <View style={styles.footer}>
        <Icon name={footer.icon} size={15} color="textSecondary" />
        <Text variant="secondary" color="text" numberOfLines={1} style={styles.footerText}>
          {footer.text}
        </Text>
        {footer.timestamp ? <AgeText timestamp={footer.timestamp} /> : null}
      </View>
    </Card>
  );
}

function AgeText({ timestamp }: { timestamp: string }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const isOffline = useIsOffline();
  const now = useNow(AGE_RESOLUTION_MS);

  function formatTimestamp() {
    // A growing age would suggest that the tracker, not the phone, has lost its connection.
    if (isOffline) return formatRecentTime(timestamp);
    if (now - Date.parse(timestamp) < millisecondsInMinute) return t('format.now');
    return formatRelativeTime(timestamp, now);
  }

  return <Text variant="secondary">{formatTimestamp()}</Text>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { minHeight: 0, paddingVertical: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footerText: { flex: 1 },
});
