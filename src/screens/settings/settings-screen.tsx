import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AccountContent } from '@/components/account/account-content';
import { SignOutRow } from '@/components/account/sign-out-row';
import { NotificationSettings } from '@/components/alerts/notification-settings';
import { CardGroup, IconTile, ListRow, Screen, SectionHeader, Text } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useCurrentUser } from '@/context/session';
import { useOpenScreen } from '@/hooks/use-open-screen';

import { DisplaySettings } from './display-settings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { email, hasPassword } = useCurrentUser();
  const openScreen = useOpenScreen();

  return (
    <Screen title={t('settings.title')} subtitle={email}>
      <AccountContent>
        <NotificationSettings />
        <DisplaySettings />
        <SectionHeader title={t('settings.account')} />
        <CardGroup>
          {hasPassword && (
            <ListRow
              title={t('changePassword.title')}
              left={<IconTile icon="key-outline" size={sizes.menuTile} />}
              onPress={() => openScreen('ChangePassword')}
            />
          )}
          <SignOutRow />
        </CardGroup>
        <Text variant="caption" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </AccountContent>
    </Screen>
  );
}
