import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { headerGradient, radii } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

import { FocusedStatusBar } from './focused-status-bar';

interface HeaderBackgroundProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Extends `radii.content` under the next sibling, to show behind its rounded corners. */
export function HeaderBackground({ children, style }: HeaderBackgroundProps) {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={headerGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.gradient, style]}
    >
      <FocusedStatusBar isOnHeader />
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      {children}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  gradient: { overflow: 'hidden', paddingBottom: radii.content, marginBottom: -radii.content },
  circle: { position: 'absolute', borderRadius: radii.round },
  largeCircle: {
    top: -50,
    right: -30,
    width: 190,
    height: 190,
    backgroundColor: colors.headerCircleLarge,
  },
  smallCircle: {
    bottom: -20,
    left: -60,
    width: 150,
    height: 150,
    backgroundColor: colors.headerCircleSmall,
  },
}));
