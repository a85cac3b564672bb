import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName, Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color`. */
  tone?: Tone;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'text', tone }: IconProps) {
  const { colors, tones } = useAppTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
  );
}
