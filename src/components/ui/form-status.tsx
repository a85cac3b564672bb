import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/use-is-offline';

import { Banner } from './banner';

/** The banner above a submit button: the offline notice, else a failure that belongs to no field. */
export function FormStatus({ error }: { error: string | undefined }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline) return <Banner icon="cloud-offline-outline" message={t('ui.offline.form')} />;
  return error ? <Banner tone="red" message={error} /> : null;
}
