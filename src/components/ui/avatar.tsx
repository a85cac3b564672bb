import { Avatar as PaperAvatar } from 'react-native-paper';

import { fontFamilies, sizes } from '@/constants/theme';
import { makeStyles, useAppTheme } from '@/hooks/use-app-theme';
import { getInitials } from '@/utils/text';

const FONT_SIZE_RATIO = 0.34;

interface AvatarProps {
  name: string;
  size?: number;
  variant?: 'surface' | 'header';
}

export function Avatar({ name, size = sizes.tile, variant = 'surface' }: AvatarProps) {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={variant === 'header' ? colors.onHeader : colors.brand}
      maxFontSizeMultiplier={1}
      style={styles[variant]}
      labelStyle={{
        fontFamily: fontFamilies.bold,
        fontSize: Math.round(size * FONT_SIZE_RATIO),
        lineHeight: size / 2,
      }}
    />
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  surface: { backgroundColor: tones.brand.tint },
  header: {
    borderWidth: 2,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.headerControlBorder,
  },
}));
