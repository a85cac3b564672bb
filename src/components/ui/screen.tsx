import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useIsTabScreen } from '@/hooks/use-is-tab-screen';

import { ScreenContext } from './screen-context';
import { ScreenFooter } from './screen-footer';
import { ScreenHeader } from './screen-header';

const RAISED_TAB_BUTTON_HEIGHT = 32;
const COLLAPSE_SCROLL_OFFSET = 24;
/** Collapsing enlarges the viewport; with less overflow the offset would reset and expand it again. */
const MIN_COLLAPSE_OVERFLOW = 100;

export interface ScreenProps {
  children: ReactNode;
  title?: string;
  subtitle?: string;
  /** Replaces `title` and `subtitle`. */
  titleContent?: ReactNode;
  /** Defaults to `large` in a tab and to `compact` in the stack. */
  titleVariant?: 'large' | 'compact' | 'collapsing';
  /** `RoundButton` elements at the end of the header. */
  actions?: ReactNode;
  /** A control below the title, such as a `SegmentedControl`. */
  accessory?: ReactNode;
  /** A fixed action below the content. */
  footer?: ReactNode;
}

/** The gradient header with the content area over it. Outside a tab it has a back button. */
export function Screen({ children, titleVariant, footer, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useIsTabScreen();
  const [isScrolled, setIsScrolled] = useState(false);

  const variant = titleVariant ?? (isTab ? 'large' : 'compact');
  const isCollapsing = variant === 'collapsing';
  const bottomInset = isTab ? RAISED_TAB_BUTTON_HEIGHT : insets.bottom;
  const contentPaddingBottom = spacing.lg + (footer ? 0 : bottomInset);

  const handleScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const offset = nativeEvent.contentOffset.y;
    const overflow = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    if (offset < 1) {
      setIsScrolled(false);
    } else if (offset > COLLAPSE_SCROLL_OFFSET && overflow > MIN_COLLAPSE_OVERFLOW) {
      setIsScrolled(true);
    }
  }, []);

  const contextValue = useMemo(
    () => ({ contentPaddingBottom, onScroll: isCollapsing ? handleScroll : undefined }),
    [contentPaddingBottom, isCollapsing, handleScroll],
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader
        {...headerProps}
        hasBackButton={!isTab}
        isLarge={isCollapsing ? !isScrolled : variant === 'large'}
        isAnimated={isCollapsing}
      />
      <View style={styles.content}>
        <ScreenContext value={contextValue}>{children}</ScreenContext>
      </View>
      {footer ? <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.content,
    borderTopRightRadius: radii.content,
    backgroundColor: colors.background,
  },
}));
