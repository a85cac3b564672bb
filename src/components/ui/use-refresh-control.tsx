import { RefreshControl } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useAppTheme();
  const refreshProps = usePullToRefresh(onRefresh);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      {...refreshProps}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
