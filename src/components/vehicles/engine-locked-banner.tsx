import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

export function EngineLockedBanner() {
  const { t } = useTranslation();
  return <Banner tone="red" icon="lock-closed" message={t('labels.engineLocked')} />;
}
