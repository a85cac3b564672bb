import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

import { BrandHeader } from './brand-header';
import { SignInForm } from './sign-in-form';

/** Keeps the control after the focused field visible above the keyboard. */
const KEYBOARD_OFFSET = 2 * sizes.control;

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <BrandHeader />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
        <View style={styles.heading}>
          <Text role="heading" variant="largeTitle">
            {t('signIn.title')}
          </Text>
          <Text variant="rowTitle" weight="regular" color="textSecondary">
            {t('signIn.subtitle')}
          </Text>
        </View>
        <SignInForm />
        <Text variant="secondary" align="center">
          {t('signIn.accountNote')}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingTop: 28,
    borderTopLeftRadius: radii.content,
    borderTopRightRadius: radii.content,
    backgroundColor: colors.surface,
  },
  heading: { gap: 2 },
}));
