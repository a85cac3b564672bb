import { useTranslation } from 'react-i18next';

import { CardGroup, KeyValueRow, SectionHeader } from '@/components/ui';
import type { DeviceRead } from '@/types/api';
import { joinDetails } from '@/utils/text';

export function DetailsSection({ device }: { device: DeviceRead }) {
  const { t } = useTranslation();
  const commandNames = device.supportedCommands.map((command) => t(`devices.commands.${command}`));
  return (
    <>
      <SectionHeader title={t('devices.profile.details')} />
      <CardGroup>
        <KeyValueRow label={t('devices.imei')} value={device.imei} />
        <KeyValueRow
          label={t('devices.protocol')}
          value={t(`devices.protocols.${device.protocol}.name`)}
        />
        {device.protocol === 'osmand' && (
          <KeyValueRow
            label={t('devices.speedUnit')}
            value={t(`devices.speedUnits.${device.speedUnit}`)}
          />
        )}
        <KeyValueRow
          label={t('devices.commands.title')}
          value={joinDetails(...commandNames) || t('devices.commands.none')}
        />
      </CardGroup>
    </>
  );
}
