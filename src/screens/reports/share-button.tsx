import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconTile, ListRow, Sheet, showToast } from '@/components/ui';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useEmailReport, useExportReport } from '@/hooks/use-reports';
import type { ReportOrder } from '@/services/endpoints/reports';
import type { ReportRead } from '@/types/api';
import { getSpecificErrorMessage } from '@/utils/error-message';

import { EmailForm } from './email-form';

/** Results are toasts, so that they reach a user who closed the sheet during a slow request. */
export function ShareButton({ report, order }: { report: ReportRead; order: ReportOrder }) {
  const { t } = useTranslation();
  const { formatDayRange } = useFormatters();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'methods' | 'email' | null>(null);
  const emailMutation = useEmailReport(report.id, order);
  const exportMutation = useExportReport(report, order);
  const closeSheet = () => setOpenSheet(null);

  async function sendEmail(recipientIds: string[]) {
    try {
      const { refusedRecipients } = await emailMutation.mutateAsync(recipientIds);
      closeSheet();
      if (refusedRecipients.length === 0) {
        showToast(t('reports.share.sent', { count: recipientIds.length }));
      } else {
        const names = refusedRecipients.map(({ name }) => name).join(', ');
        showToast(t('reports.share.refused', { names }), 'error');
      }
    } catch (error) {
      showToast(t('reports.share.failed', { reason: getSpecificErrorMessage(error) }), 'error');
    }
  }

  async function exportFile() {
    try {
      await exportMutation.mutateAsync();
      closeSheet();
    } catch (error) {
      showToast(getSpecificErrorMessage(error), 'error');
    }
  }

  return (
    <>
      <Button
        icon="share-outline"
        label={t('reports.share.action')}
        disabled={isOffline}
        onPress={() => setOpenSheet('methods')}
      />
      <Sheet isOpen={openSheet === 'methods'} onClose={closeSheet} title={t('reports.share.title')}>
        <ListRow
          title={t('reports.share.file', { type: t(`reports.types.${report.type}`) })}
          subtitle={formatDayRange(report)}
          left={<IconTile icon="document-text-outline" />}
        />
        {isOffline && <Banner icon="cloud-offline-outline" message={t('ui.offline.action')} />}
        <Button
          icon="mail-outline"
          label={t('reports.share.email')}
          disabled={isOffline || exportMutation.isPending}
          onPress={() => setOpenSheet('email')}
        />
        <Button
          variant="tonal"
          icon="share-outline"
          label={t('reports.share.export')}
          loading={exportMutation.isPending}
          disabled={isOffline}
          onPress={exportFile}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'email'}
        onClose={closeSheet}
        title={t('reports.share.email')}
        height="90%"
      >
        <EmailForm isSending={emailMutation.isPending} onSend={sendEmail} />
      </Sheet>
    </>
  );
}
