import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import {
  Banner,
  CardGroup,
  Footnote,
  IconTile,
  ListRow,
  SectionHeader,
  showToast,
  Switch,
} from '@/components/ui';
import { SEVERITIES } from '@/constants/severity';
import { sizes } from '@/constants/theme';
import { useCurrentUser, usePermission } from '@/context/session';
import { useIsOffline } from '@/hooks/use-is-offline';
import {
  useIsNotificationPermissionDenied,
  useNotificationPreferences,
} from '@/hooks/use-notification-preferences';
import { getErrorMessage } from '@/utils/error-message';

import { SEVERITY_APPEARANCE } from './alert-presentation';

/** A section of the Settings screen. */
export function NotificationSettings() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const canMonitorAlerts = usePermission('monitor_alerts');
  const isOffline = useIsOffline();
  const isPermissionDenied = useIsNotificationPermissionDenied();
  const { preferences, updatePreferences } = useNotificationPreferences((error) =>
    showToast(getErrorMessage(error), 'error'),
  );
  if (!canMonitorAlerts) return null;

  return (
    <>
      <SectionHeader title={t('notifications.settings.title')} />
      {isPermissionDenied && (
        <Banner
          isStacked
          icon="notifications-off-outline"
          message={t('notifications.settings.denied')}
          action={{
            label: t('notifications.settings.openSystemSettings'),
            onPress: () => void Linking.openSettings(),
          }}
        />
      )}
      <CardGroup>
        {SEVERITIES.map((severity) => (
          <ListRow
            key={severity}
            title={t(`notifications.severities.${severity}.name`)}
            subtitle={t(`notifications.severities.${severity}.description`)}
            subtitleLineCount={0}
            left={<IconTile size={sizes.menuTile} {...SEVERITY_APPEARANCE[severity]} />}
            right={
              <Switch
                label={t(`notifications.severities.${severity}.name`)}
                value={preferences.notifySeverities.includes(severity)}
                disabled={isOffline}
                onValueChange={() =>
                  updatePreferences({
                    notifySeverities: xor(preferences.notifySeverities, [severity]),
                  })
                }
              />
            }
          />
        ))}
        <ListRow
          title={t('notifications.settings.email')}
          subtitle={email}
          subtitleLineCount={1}
          left={<IconTile size={sizes.menuTile} icon="mail" />}
          right={
            <Switch
              label={t('notifications.settings.email')}
              value={preferences.emailCriticalAlerts}
              disabled={isOffline}
              onValueChange={(emailCriticalAlerts) => updatePreferences({ emailCriticalAlerts })}
            />
          }
        />
      </CardGroup>
      <Footnote>{t('notifications.settings.delayNote')}</Footnote>
    </>
  );
}
