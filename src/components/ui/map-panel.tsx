import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetAppearance } from './use-sheet-appearance';

/** The persistent sheet over a map. With a `SheetContent` child it takes that child's height. */
export function MapPanel(props: BottomSheetProps & { ref?: Ref<BottomSheet> }) {
  const insets = useSafeAreaInsets();
  const appearance = useSheetAppearance();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      {...appearance}
      {...props}
    />
  );
}
