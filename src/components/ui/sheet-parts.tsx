import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { radii, shadows } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

export const SHEET_HANDLE_HEIGHT = 27;

// The library's own background and handle are announced as sliders that no gesture adjusts.

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', paddingTop: 10 },
  indicator: { width: 40, height: 5, borderRadius: radii.round, backgroundColor: colors.control },
}));
