import BottomSheet, { useBottomSheet, type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetBackground, SheetHandle } from './sheet-parts';

const RESIZE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a screen reader user, who cannot drag the panel, expand and collapse it. */
function PanelHandle() {
  const { t } = useTranslation();
  const { expand, collapse } = useBottomSheet();
  return (
    <View
      accessible
      role="slider"
      aria-label={t('ui.panelHeight')}
      accessibilityActions={RESIZE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'increment' ? expand() : collapse()
      }
    >
      <SheetHandle />
    </View>
  );
}

/** The persistent sheet over a map. With a `SheetContent` child it takes that child's height. */
export function MapPanel(props: BottomSheetProps & { ref?: Ref<BottomSheet> }) {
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
