import Svg, { Path, Rect } from 'react-native-svg';

import { logoColors } from '@/constants/theme';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="8 8 64 64">
      <Rect x={8} y={8} width={64} height={64} rx={16} fill={logoColors.background} />
      <Path
        d="M40 19 58 59 40 50 22 59Z"
        fill={logoColors.arrow}
        stroke={logoColors.arrow}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path d="M40 31v5m0 5v6" stroke={logoColors.marking} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
