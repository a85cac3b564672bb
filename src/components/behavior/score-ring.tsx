import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useAppTheme } from '@/hooks/use-app-theme';

import { MAX_SCORE, RATING_TONES, type ScoreSummary } from './score-presentation';

export const RING_SIZES = {
  small: { diameter: 44, strokeWidth: 4, textVariant: 'label' },
  large: { diameter: 84, strokeWidth: 8, textVariant: 'largeTitle' },
} as const;

interface ScoreRingProps {
  summary: ScoreSummary;
  size?: keyof typeof RING_SIZES;
}

export function ScoreRing({ summary: { score, rating }, size = 'small' }: ScoreRingProps) {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const { diameter, strokeWidth, textVariant } = RING_SIZES[size];
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const hasScore = score !== null && rating !== null;
  const label = hasScore
    ? t('behavior.scoreLabel', { score, rating: t(`behavior.rating.${rating}`) })
    : t('behavior.noScore');

  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} stroke={colors.divider} />
        {hasScore && (
          <Circle
            {...circle}
            stroke={tones[RATING_TONES[rating]].fill}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text
        variant={textVariant}
        weight="bold"
        color={hasScore ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1}
        style={styles.score}
      >
        {score ?? '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  score: { position: 'absolute' },
});
