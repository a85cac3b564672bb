import { useNavigationState } from '@react-navigation/native';

/** False on a pushed screen, which has a back button and no tab bar. */
export function useIsTabScreen(): boolean {
  return useNavigationState((state) => state.type === 'tab');
}
