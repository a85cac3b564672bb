import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { TripProtection } from '@/types/api';
import { joinDetails, preventWrapping } from '@/utils/text';

/** Why a trip is protected, by whom and since when. */
export function ProtectionNote({ protection }: { protection: TripProtection }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { reason, protectedByName: name, protectedAt } = protection;

  return (
    <View style={styles.note}>
      <Icon name="shield-checkmark" size={18} color="brand" />
      <View style={styles.text}>
        <Text weight="medium" color={reason ? 'text' : 'textSecondary'}>
          {reason ?? t('protectedTrips.noReason')}
        </Text>
        <Text variant="caption">
          {joinDetails(
            name ? t('protectedTrips.protectedBy', { name }) : t('trips.protected'),
            preventWrapping(formatDateTime(protectedAt)),
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
