import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
