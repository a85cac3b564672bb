import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { sizes } from '@/constants/theme';

import type { AlertListItem } from './list-items';

/** Tracks whether the user is touching the list or has scrolled away from its top. */
export function useListActivity() {
  const ref = useRef<FlashListRef<AlertListItem>>(null);
  const [isTouched, setIsTouched] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  const scrollToTop = useCallback(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);

  function resetActivity() {
    scrollToTop();
    setIsTouched(false);
    setIsScrolled(false);
  }

  const listProps = {
    ref,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > sizes.chip),
    onTouchStart: () => setIsTouched(true),
    onTouchEnd: () => setIsTouched(false),
    // A drag cancels the touch while the finger is still down, so it ends with the drag instead.
    onScrollEndDrag: () => setIsTouched(false),
  };

  return { isActive: isTouched || isScrolled, listProps, scrollToTop, resetActivity };
}
