import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBackground, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { Logo } from './logo';

export function BrandHeader() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <HeaderBackground style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.brand}>
        <Logo size={68} />
        <Text variant="figureLarge" color="onHeader" style={styles.name}>
          {t('signIn.productName')}
        </Text>
        <Text variant="rowTitle" weight="regular" color="onHeaderSecondary">
          {t('signIn.tagline')}
        </Text>
      </View>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, justifyContent: 'center' },
  brand: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  name: { marginTop: spacing.sm },
});
