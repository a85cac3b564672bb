import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton, SegmentedControl } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';

import { PLAYBACK_RATES, type Playback } from './use-playback';

export function PlaybackControls({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const { isPlaying } = playback;

  return (
    <View style={styles.controls}>
      <RoundButton
        variant="filled"
        size={sizes.control}
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'playback.pause' : 'playback.play')}
        onPress={isPlaying ? playback.pausePlayback : playback.startPlayback}
      />
      <SegmentedControl
        accessibilityLabel={t('playback.rateLabel')}
        options={PLAYBACK_RATES.map((rate) => ({
          value: rate,
          label: t('playback.rate', { rate }),
        }))}
        value={playback.rate}
        onChange={playback.setRate}
        style={styles.rates}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rates: { flex: 1 },
});
