import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBackground, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { Logo } from './logo';

export function BrandHeader() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // On a short screen the full logo would push the Sign in button out of view.
  const isTall = !useIsShortScreen();
  return (
    <HeaderBackground style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.brand, !isTall && styles.shortBrand]}>
        <Logo size={isTall ? 68 : 40} />
        <View style={styles.text}>
          <Text variant={isTall ? 'figureLarge' : 'figureMedium'} color="onHeader">
            {t('signIn.productName')}
          </Text>
          {isTall && (
            <Text variant="rowTitle" weight="regular" color="onHeaderSecondary">
              {t('signIn.tagline')}
            </Text>
          )}
        </View>
      </View>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, justifyContent: 'center' },
  brand: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  shortBrand: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  text: { alignItems: 'center', gap: spacing.sm },
});
