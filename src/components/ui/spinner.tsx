import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

interface SpinnerProps {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ color = 'brand', style }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-label={t('ui.loading')} color={colors[color]} style={style} />;
}
