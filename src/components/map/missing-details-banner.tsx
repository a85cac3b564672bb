import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useIsOffline } from '@/hooks/use-is-offline';

/** For a panel that shows a record from a cached list after the request for its details failed. */
export function MissingDetailsBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Banner
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={t(isOffline ? 'map.detailsOffline' : 'map.detailsFailed')}
      action={{ label: t('ui.retry'), onPress: onRetry }}
    />
  );
}
