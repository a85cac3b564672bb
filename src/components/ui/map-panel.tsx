import BottomSheet, { useBottomSheet, type BottomSheetProps } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildAdjustableProps } from './adjustable-props';
import { SheetBackground, SheetHandle } from './sheet-parts';

/** Lets a screen reader user, who cannot drag the panel, expand and collapse it. */
function PanelHandle() {
  const { t } = useTranslation();
  const { expand, collapse } = useBottomSheet();
  return (
    <View
      {...buildAdjustableProps((direction) => (direction > 0 ? expand() : collapse()))}
      aria-label={t('ui.panelHeight')}
    >
      <SheetHandle />
    </View>
  );
}

/** The persistent sheet over a map. With a `SheetContent` child it takes that child's height. */
export function MapPanel(props: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backgroundComponent={SheetBackground}
      handleComponent={PanelHandle}
      {...props}
    />
  );
}
