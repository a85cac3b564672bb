import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/use-is-offline';
import { getErrorMessage } from '@/utils/error-message';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <EmptyState
      compact={compact}
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'amber' : 'red'}
      title={t(isOffline ? 'ui.offline.title' : 'ui.loadFailed')}
      message={isOffline ? t('ui.offline.message') : getErrorMessage(error)}
      action={{ label: t('ui.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
