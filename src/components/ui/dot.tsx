import { View } from 'react-native';

import { radii, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

export function Dot({ tone, size = 8 }: { tone: Tone; size?: number }) {
  const backgroundColor = useAppTheme().tones[tone].fill;
  return <View style={{ width: size, height: size, borderRadius: radii.round, backgroundColor }} />;
}
