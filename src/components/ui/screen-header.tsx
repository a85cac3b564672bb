import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  FadeIn,
  LayoutAnimationConfig,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import {
  MAX_CONTROL_FONT_SCALE,
  sizes,
  spacing,
  TRANSITION_DURATION_MS,
  typography,
} from '@/constants/theme';
import { useTopInset } from '@/hooks/use-top-inset';

import { BackButton } from './back-button';
import { HeaderBackground } from './header-background';
import { Text } from './text';

const LARGE_TITLE_HEIGHT = typography.largeTitle.lineHeight + typography.secondary.lineHeight;
const TIMING_CONFIG = { duration: TRANSITION_DURATION_MS };

interface HeaderTitleProps {
  title?: string;
  subtitle?: string;
  isLarge: boolean;
  isAnimated: boolean;
}

function HeaderTitle({ title, subtitle, isLarge, isAnimated }: HeaderTitleProps) {
  const textProps = {
    align: isLarge ? 'left' : 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
  } as const;
  return (
    <Animated.View key={String(isLarge)} entering={isAnimated ? FadeIn : undefined}>
      <Text
        role="heading"
        variant={isLarge ? 'largeTitle' : 'compactTitle'}
        color="onHeader"
        {...textProps}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" color="onHeaderSecondary" {...textProps}>
          {subtitle}
        </Text>
      ) : null}
    </Animated.View>
  );
}

interface ScreenHeaderProps extends HeaderTitleProps {
  hasBackButton: boolean;
  titleContent?: ReactNode;
  actions?: ReactNode;
  accessory?: ReactNode;
}

export function ScreenHeader({
  hasBackButton,
  titleContent,
  actions,
  accessory,
  ...titleProps
}: ScreenHeaderProps) {
  const topInset = useTopInset();
  const { fontScale } = useWindowDimensions();
  const { isLarge } = titleProps;
  const title = titleContent ?? <HeaderTitle {...titleProps} />;

  // A large title shares the button row, unless a back button occupies its position.
  const isTitleBelowRow = isLarge && hasBackButton;
  const largeTitleHeight = LARGE_TITLE_HEIGHT * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const rowHeight =
    isLarge && !hasBackButton && !titleContent ? largeTitleHeight : sizes.touchTarget;
  const secondRowHeight = isTitleBelowRow ? largeTitleHeight + spacing.sm : 0;
  const rowStyle = useAnimatedStyle(() => ({ minHeight: withTiming(rowHeight, TIMING_CONFIG) }));
  const secondRowStyle = useAnimatedStyle(() => ({
    height: withTiming(secondRowHeight, TIMING_CONFIG),
  }));

  return (
    <HeaderBackground style={{ paddingTop: topInset }}>
      <LayoutAnimationConfig skipEntering>
        <View style={styles.content}>
          <Animated.View style={[styles.row, rowStyle]}>
            {(hasBackButton || !isLarge) && (
              <View style={styles.side}>{hasBackButton && <BackButton />}</View>
            )}
            <View style={isLarge ? styles.largeTitle : styles.compactTitle}>
              {!isTitleBelowRow && title}
            </View>
            <View style={[styles.actions, !isLarge && styles.side]}>{actions}</View>
          </Animated.View>
          <Animated.View style={[styles.secondRow, secondRowStyle]}>
            {isTitleBelowRow && title}
          </Animated.View>
          {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
        </View>
      </LayoutAnimationConfig>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: 6, paddingBottom: 18 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1, minWidth: sizes.touchTarget },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  largeTitle: { flex: 1 },
  compactTitle: { flexShrink: 1 },
  secondRow: { justifyContent: 'flex-end', overflow: 'hidden' },
  accessory: { marginTop: 14 },
});
