import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';

import { buildToastCallbacks } from '@/components/assets/mutation-toasts';
import { CardGroup, IconTile, ListRow, Pill, SectionHeader } from '@/components/ui';
import { usePermission } from '@/context/session';
import { useClearDeviceRejections } from '@/hooks/use-devices';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { DeviceRead, RejectionReason } from '@/types/api';
import { formatNumber } from '@/utils/numbers';

import { CardNote } from './card-note';

const REJECTION_REASONS: RejectionReason[] = [
  'device_unassigned',
  'malformed',
  'future_timestamp',
  'older_than_retention',
  'out_of_range',
  'zero_coordinates',
  'no_fix',
  'before_unassignment',
];

export function RejectionsSection({ device }: { device: DeviceRead }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const canEdit = usePermission('edit_assets');
  const isOffline = useIsOffline();
  const { mutate, isPending } = useClearDeviceRejections();
  const { rejectionCounts, lastRejectedAt } = device;
  const reasons = REJECTION_REASONS.filter((reason) => reason in rejectionCounts);

  const clearLink = {
    label: t('ui.clear'),
    accessibilityLabel: t('devices.rejections.clear'),
    disabled: isOffline || isPending,
    onPress: () => mutate(device.id, buildToastCallbacks(t('devices.rejections.cleared'))),
  };

  return (
    <>
      <SectionHeader
        title={t('devices.rejections.title')}
        link={canEdit && reasons.length > 0 ? clearLink : undefined}
      />
      <CardGroup>
        {orderBy(reasons, (reason) => rejectionCounts[reason], 'desc').map((reason) => (
          <ListRow
            key={reason}
            title={t(`devices.rejections.reasons.${reason}.title`)}
            subtitle={t(`devices.rejections.reasons.${reason}.advice`)}
            subtitleLineCount={0}
            pill={<Pill tone="amber" label={formatNumber(rejectionCounts[reason])} />}
          />
        ))}
        {reasons.length === 0 && (
          <ListRow
            title={t('devices.rejections.none')}
            left={<IconTile icon="checkmark" tone="green" />}
          />
        )}
        {lastRejectedAt ? (
          <CardNote
            text={t('devices.rejections.latest', { time: formatDateTime(lastRejectedAt) })}
          />
        ) : null}
      </CardGroup>
    </>
  );
}
