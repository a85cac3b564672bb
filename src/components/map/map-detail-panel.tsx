import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapPanel, SheetContent } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

export const HANDLE_HEIGHT = 29;
const DEFAULT_MIN_MAP_RATIO = 0.34;
const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;

interface MapDetailPanelProps {
  children: ReactNode;
  /** Stays at the bottom of the expanded panel while `children` scroll. */
  footer?: ReactNode;
  /** The part of `children` that stays visible when the user drags the panel down. */
  collapsedContentHeight: number;
  /** The height of map that stays visible above the panel. Defaults to a third of the window. */
  minMapHeight?: number;
  /** Receives the height that covers the map, for the map's bottom padding. */
  onHeightChange: (height: number) => void;
}

/** A panel as tall as its content. It scrolls when that would leave too little of the map. */
export function MapDetailPanel({
  children,
  footer,
  collapsedContentHeight,
  minMapHeight,
  onHeightChange,
}: MapDetailPanelProps): ReactElement {
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [index, setIndex] = useState(EXPANDED_INDEX);
  const windowHeight = useWindowDimensions().height;
  const maxHeight = windowHeight - (minMapHeight ?? windowHeight * DEFAULT_MIN_MAP_RATIO);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.xl);
  const frameHeight = HANDLE_HEIGHT + paddingBottom;
  const isScrollable = frameHeight + contentHeight > maxHeight;
  const collapsedHeight = frameHeight + collapsedContentHeight;
  const height =
    index === COLLAPSED_INDEX ? collapsedHeight : Math.min(frameHeight + contentHeight, maxHeight);

  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  return (
    <>
      <MapPanel
        index={EXPANDED_INDEX}
        snapPoints={[collapsedHeight]}
        maxDynamicContentSize={maxHeight}
        onChange={setIndex}
      >
        <View style={styles.body}>
          <SheetContent>
            <View
              style={styles.content}
              onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
            >
              {children}
              {footer && <View style={{ height: footerHeight }} />}
            </View>
          </SheetContent>
          {footer && (
            <View style={[styles.footer, isScrollable && styles.footerDivider, { paddingBottom }]}>
              <View
                style={styles.footerContent}
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              >
                {footer}
              </View>
            </View>
          )}
        </View>
      </MapPanel>
      {index === COLLAPSED_INDEX && (
        <View style={[styles.bottomMask, { height: paddingBottom - spacing.sm }]} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  body: { flex: 1 },
  content: { gap: spacing.md },
  footer: { position: 'absolute', bottom: 0, width: '100%', backgroundColor: colors.surface },
  footerDivider: { borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  // Hides the start of the next row, which would show behind the home indicator.
  bottomMask: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
