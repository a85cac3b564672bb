import { useTranslation } from 'react-i18next';

import { DeviceStatusPill } from '@/components/assets/device-status-pill';
import { CardGroup, IconTile, ListRow } from '@/components/ui';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import type { DeviceRead } from '@/types/api';
import { formatRelativeTime } from '@/utils/duration';
import { joinDetails } from '@/utils/text';

export function ContactCard({ device }: { device: DeviceRead }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const { lastSeenAt } = device;

  return (
    <CardGroup>
      <ListRow
        title={t(lastSeenAt ? 'devices.profile.lastContact' : 'devices.profile.noContact')}
        subtitle={
          lastSeenAt
            ? joinDetails(formatRecentTime(lastSeenAt), formatRelativeTime(lastSeenAt, now))
            : t('devices.profile.noContactHint')
        }
        subtitleLineCount={2}
        left={<IconTile icon="radio-outline" tone={device.online ? 'green' : 'grey'} />}
        pill={<DeviceStatusPill device={device} />}
      />
    </CardGroup>
  );
}
