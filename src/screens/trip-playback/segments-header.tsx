import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dot, Icon, PressableScale, Text } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';

import { SPEED_BANDS } from './segments';

function SpeedLegend() {
  const { t } = useTranslation();
  const { distanceUnit, speedUnitLabel } = useFormatters();
  const labels = SPEED_BANDS.map((band, index) => {
    const min = band.minSpeed[distanceUnit];
    const max = SPEED_BANDS.at(index + 1)?.minSpeed[distanceUnit];
    if (max === undefined) return t('playback.legend.above', { min });
    if (min === 0) return t('playback.legend.below', { max });
    return t('playback.legend.between', { min, max });
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('playback.legend.label', { unit: speedUnitLabel, bands: labels.join(', ') })}
      style={styles.legend}
    >
      {SPEED_BANDS.map(({ tone }, index) => (
        <View key={tone} style={styles.item}>
          <Dot tone={tone} size={7} />
          <Text variant="caption">{labels[index]}</Text>
        </View>
      ))}
    </View>
  );
}

interface SegmentsHeaderProps {
  isExpanded: boolean;
  onPress: () => void;
}

export function SegmentsHeader({ isExpanded, onPress }: SegmentsHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.item}>
      <PressableScale
        aria-expanded={isExpanded}
        onPress={onPress}
        style={[styles.item, styles.title]}
      >
        <Text variant="rowTitle" weight="bold">
          {t('playback.segments')}
        </Text>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={14} color="iconMuted" />
      </PressableScale>
      <SpeedLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  title: { minHeight: sizes.touchTarget },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
});
