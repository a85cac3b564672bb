import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
