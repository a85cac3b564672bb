import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';

import { Banner } from './banner';

interface StaleDataBannerProps {
  /** Epoch milliseconds of the last successful fetch; 0 for placeholder data. */
  updatedAt: number;
  /** False when the server is reachable but the refresh failed. */
  isOffline: boolean;
  onRetry: () => void;
}

export function StaleDataBanner({ updatedAt, isOffline, onRetry }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const messageKey = isOffline ? 'ui.offline.banner' : 'ui.refreshFailed';
  return (
    <Banner
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={
        updatedAt > 0 ? t(messageKey, { time: formatRecentTime(updatedAt) }) : t('ui.offline.title')
      }
      action={{ label: t('ui.retry'), onPress: onRetry }}
    />
  );
}
