import { useTranslation } from 'react-i18next';

import { CardGroup, IconTile, ListRow } from '@/components/ui';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { useUnacknowledgedAlertCount } from '@/hooks/use-unacknowledged-alert-count';
import { formatAlertCount } from '@/utils/alert-text';

export function UnacknowledgedAlertsWidget() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const count = useUnacknowledgedAlertCount();
  if (count === undefined) return null;

  const title = t('dashboard.unacknowledged.count', { count, countLabel: formatAlertCount(count) });

  return (
    <CardGroup>
      <ListRow
        title={title}
        subtitle={t(
          count > 0 ? 'dashboard.unacknowledged.pending' : 'dashboard.unacknowledged.done',
        )}
        left={
          <IconTile
            size={48}
            icon={count > 0 ? 'notifications' : 'checkmark-done'}
            tone={count > 0 ? 'red' : 'green'}
          />
        }
        onPress={() => openScreen('Alerts')}
      />
    </CardGroup>
  );
}
