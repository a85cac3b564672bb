import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

export function useIsNarrowScreen(minRegularWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
