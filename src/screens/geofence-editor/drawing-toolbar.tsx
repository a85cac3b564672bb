import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton, SegmentedControl, Text } from '@/components/ui';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useTopInset } from '@/hooks/use-top-inset';
import type { GeofenceShape } from '@/types/api';

import type { Drawing } from './drawing';

const SHAPES: GeofenceShape[] = ['circle', 'polygon'];
const HINT_HEIGHT = 30;

export function useToolbarHeight(): number {
  return useTopInset() + spacing.xs + sizes.touchTarget + spacing.sm + HINT_HEIGHT;
}

interface DrawingToolbarProps {
  shape: GeofenceShape;
  drawing: Drawing;
  isMapAvailable: boolean;
  onShapeChange: (shape: GeofenceShape) => void;
}

export function DrawingToolbar({
  shape,
  drawing,
  isMapAvailable,
  onShapeChange,
}: DrawingToolbarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const top = useTopInset() + spacing.xs;
  const { hint, error, onUndo } = drawing;

  return (
    <View style={[styles.toolbar, { top }]}>
      <View style={styles.controls}>
        <RoundButton
          variant="floating"
          icon="close"
          label={t('geofenceEditor.close')}
          onPress={() => navigation.goBack()}
        />
        <SegmentedControl
          variant="floating"
          accessibilityLabel={t('geofenceEditor.shape')}
          options={SHAPES.map((value) => ({ value, label: t(`geofences.shapes.${value}`) }))}
          value={shape}
          disabled={!isMapAvailable}
          onChange={onShapeChange}
          style={styles.shapeControl}
        />
        <RoundButton
          variant="floating"
          icon="arrow-undo-outline"
          label={t('geofenceEditor.undo')}
          disabled={!onUndo || !isMapAvailable}
          onPress={() => onUndo?.()}
        />
      </View>
      {(isMapAvailable || error !== undefined) && (
        <View style={[styles.hint, error !== undefined && styles.error]}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="chip"
            color={error ? 'onPrimary' : 'onInverseSurface'}
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {error ?? hint}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  shapeControl: { flex: 1 },
  hint: {
    alignSelf: 'center',
    maxWidth: 300,
    minHeight: HINT_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.danger },
}));
