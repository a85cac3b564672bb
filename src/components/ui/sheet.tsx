import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { SheetContent } from './sheet-content';
import { SheetBackground, SheetHandle } from './sheet-parts';
import { Text } from './text';

/** A drag moves the sheet only beyond this vertical range, so its content can take horizontal swipes. */
const DRAG_ACTIVATION_RANGE: [number, number] = [-10, 10];

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('ui.dismiss')}
      accessibilityHint=""
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

/** Keeps screen reader focus inside the sheet. */
function ModalContainer({ children }: { children?: ReactNode }) {
  return (
    <View role="dialog" aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

export interface SheetControlProps {
  isOpen: boolean;
  /** Must set `isOpen` to false. Called for a swipe, the backdrop and Android's back button. */
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  /** Mounted only while the sheet is visible, so their state resets each time it opens. */
  children: ReactNode;
  title?: string;
  /** A fixed height, for children that scroll by themselves. By default the sheet fits its content. */
  height?: number | `${number}%`;
}

export function Sheet({ isOpen, onClose, title, height, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  // Calling `dismiss` on a modal that is not presented prevents its next `present`.
  const isPresentedRef = useRef(false);
  const snapPoints = useMemo(() => (height ? [height] : undefined), [height]);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modal?.present();

    return () => {
      subscription.remove();
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        Keyboard.dismiss();
        modal?.dismiss();
      }
    };
  }, [isOpen]);

  // Sheets render above the navigator, so this one would cover a screen that a notification opens.
  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => onClose());
  }, [isOpen, navigation, onClose]);

  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={snapPoints}
      enableDynamicSizing={!height}
      enableContentPanningGesture={!height}
      activeOffsetY={DRAG_ACTIVATION_RANGE}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backdropComponent={Backdrop}
      containerComponent={ModalContainer}
      onDismiss={handleDismiss}
    >
      <SheetContent isScrollable={!height}>
        {title ? (
          <Text role="heading" variant="compactTitle">
            {title}
          </Text>
        ) : null}
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
});
