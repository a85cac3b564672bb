import { useTranslation } from 'react-i18next';

import { AccountContent } from '@/components/account/account-content';
import { SignOutRow } from '@/components/account/sign-out-row';
import { CardGroup, IconTile, ListRow, Screen } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useCurrentUser } from '@/context/session';
import { useInvalidateResources } from '@/hooks/use-invalidate-resources';
import { useOpenScreen } from '@/hooks/use-open-screen';

import { IdentityCard } from './identity-card';
import { OwnVehiclesSection } from './own-vehicles-section';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { role, operatorId } = useCurrentUser();
  const openScreen = useOpenScreen();
  const refetchAssets = useInvalidateResources('assets');

  return (
    <Screen title={t('profile.title')} subtitle={t('profile.subtitle')}>
      <AccountContent onRefresh={refetchAssets}>
        <IdentityCard />
        {(role === 'operator' || role === 'custodian') && <OwnVehiclesSection />}
        <CardGroup>
          {role === 'operator' && operatorId !== null && (
            <ListRow
              title={t('profile.score')}
              left={<IconTile icon="speedometer-outline" size={sizes.menuTile} />}
              onPress={() => openScreen('OperatorBehavior', { operatorId })}
            />
          )}
          <ListRow
            title={t('settings.title')}
            left={<IconTile icon="settings-outline" tone="grey" size={sizes.menuTile} />}
            onPress={() => openScreen('Settings')}
          />
          <SignOutRow />
        </CardGroup>
      </AccountContent>
    </Screen>
  );
}
