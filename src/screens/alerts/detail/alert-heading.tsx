import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAlertAppearance } from '@/components/alerts/alert-presentation';
import { SeverityPill } from '@/components/alerts/severity-pill';
import { IconTile, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { AlertRead } from '@/types/api';

export const HEADING_HEIGHT = 48;

export function AlertHeading({ alert }: { alert: AlertRead }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <View style={styles.heading}>
      <IconTile size={HEADING_HEIGHT} {...getAlertAppearance(alert)} />
      <View style={styles.title}>
        <Text role="heading" variant="title">
          {t(`alertKinds.${alert.kind}.name`)}
        </Text>
        <Text variant="secondary">{formatDateTime(alert.ts, { hasSeconds: true })}</Text>
      </View>
      <SeverityPill severity={alert.severity} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
