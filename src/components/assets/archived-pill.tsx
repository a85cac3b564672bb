import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';

export function ArchivedPill() {
  const { t } = useTranslation();
  return <Pill tone="grey" icon="archive-outline" label={t('assets.archived')} />;
}
