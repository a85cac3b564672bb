import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapPanel, SheetContent } from '@/components/ui';
import { spacing } from '@/constants/theme';

const HANDLE_HEIGHT = 29;
const MAX_HEIGHT_RATIO = 0.66;
const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;

interface MapDetailPanelProps {
  children: ReactNode;
  /** The part of `children` that stays visible when the user drags the panel down. */
  collapsedContentHeight: number;
  /** Receives the height that covers the map, for the map's bottom padding. */
  onHeightChange: (height: number) => void;
}

/** A panel as tall as its content. It scrolls when that would leave too little of the map. */
export function MapDetailPanel({
  children,
  collapsedContentHeight,
  onHeightChange,
}: MapDetailPanelProps): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  const [index, setIndex] = useState(EXPANDED_INDEX);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const frameHeight = HANDLE_HEIGHT + Math.max(useSafeAreaInsets().bottom, spacing.xl);
  const collapsedHeight = frameHeight + collapsedContentHeight;
  const height =
    index === COLLAPSED_INDEX ? collapsedHeight : Math.min(frameHeight + contentHeight, maxHeight);

  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  return (
    <MapPanel
      index={EXPANDED_INDEX}
      snapPoints={[collapsedHeight]}
      maxDynamicContentSize={maxHeight}
      onChange={setIndex}
    >
      <SheetContent>
        <View
          style={styles.content}
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        >
          {children}
        </View>
      </SheetContent>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
