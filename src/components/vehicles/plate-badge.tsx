import { View } from 'react-native';

import { Text } from '@/components/ui';
import { makeStyles } from '@/hooks/use-app-theme';

export function PlateBadge({ plate }: { plate: string }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="pill" weight="bold" numberOfLines={1} style={styles.text}>
        {plate}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.iconMuted,
  },
  text: { letterSpacing: 0.4 },
}));
