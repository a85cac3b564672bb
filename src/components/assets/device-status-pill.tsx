import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import type { DeviceRead } from '@/types/api';

import { ArchivedPill } from './archived-pill';

export function DeviceStatusPill({ device }: { device: DeviceRead }) {
  const { t } = useTranslation();
  if (device.archived) return <ArchivedPill />;
  if (device.online) return <Pill hasDot tone="green" label={t('devices.status.online')} />;
  return <Pill hasDot tone="grey" label={t('devices.status.offline')} />;
}
