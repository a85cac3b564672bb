import BottomSheet, { useBottomSheet, type BottomSheetProps } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { sizes } from '@/constants/theme';

import { buildAdjustableProps } from './adjustable-props';
import { SHEET_HANDLE_HEIGHT, SheetBackground, SheetHandle } from './sheet-parts';

/** A transparent strip above the visible edge, which completes the handle's touch target. */
const HANDLE_HIT_SLOP = sizes.touchTarget - SHEET_HANDLE_HEIGHT;

/** Lets a screen reader user, who cannot drag the panel, expand and collapse it. */
function PanelHandle() {
  const { t } = useTranslation();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  const [isExpanded, setIsExpanded] = useState(false);

  useAnimatedReaction(
    () => Math.round(animatedIndex.get()) > 0,
    (currentValue, previousValue) => {
      if (currentValue !== previousValue) scheduleOnRN(setIsExpanded, currentValue);
    },
  );

  return (
    <View
      {...buildAdjustableProps((direction) => (direction > 0 ? expand() : collapse()))}
      aria-label={t('ui.panel.height')}
      aria-valuemin={0}
      aria-valuemax={1}
      aria-valuenow={Number(isExpanded)}
      aria-valuetext={t(isExpanded ? 'ui.panel.expanded' : 'ui.panel.collapsed')}
      style={styles.handle}
    >
      <SheetHandle />
    </View>
  );
}

interface MapPanelProps extends BottomSheetProps {
  snapPoints: (number | string)[];
}

/**
 * The persistent sheet over a map. With a `SheetContent` child it takes that child's height.
 * Numeric `snapPoints` and `maxDynamicContentSize` are measured to its visible edge.
 */
export function MapPanel({ snapPoints, maxDynamicContentSize, ...sheetProps }: MapPanelProps) {
  const insets = useSafeAreaInsets();
  const sheetSnapPoints = useMemo(
    () => snapPoints.map((point) => (typeof point === 'number' ? point + HANDLE_HIT_SLOP : point)),
    [snapPoints],
  );

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={sheetSnapPoints}
      maxDynamicContentSize={maxDynamicContentSize && maxDynamicContentSize + HANDLE_HIT_SLOP}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={PanelHandle}
      {...sheetProps}
    />
  );
}

const styles = StyleSheet.create({
  handle: { paddingTop: HANDLE_HIT_SLOP },
  background: { marginTop: HANDLE_HIT_SLOP },
});
