import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentRow } from '@/components/compliance/document-row';
import { buildStatusFigures } from '@/components/compliance/status-figures';
import { useRenewalSheet } from '@/components/compliance/use-renewal-sheet';
import {
  CardGroup,
  EmptyState,
  FigureRow,
  QueryState,
  SectionHeader,
  SkeletonGroup,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useComplianceItems, useComplianceSummary } from '@/hooks/use-compliance';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { ComplianceItemRead } from '@/types/api';

const MAX_ROW_COUNT = 3;

export function DocumentsDueWidget() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const query = useComplianceItems({ limit: MAX_ROW_COUNT });
  const summary = useComplianceSummary().data;
  const { renewalSheet, openRenewalSheet } = useRenewalSheet();
  const link = {
    label: t('ui.seeAll'),
    accessibilityLabel: t('compliance.widget.seeAll'),
    onPress: () => openScreen('Compliance'),
  };

  function renderItems(items: ComplianceItemRead[]) {
    const dueItems = items.filter(({ status }) => status !== 'valid');
    if (dueItems.length === 0) {
      const title = t(items.length > 0 ? 'compliance.widget.nothingDue' : 'compliance.empty.title');
      return (
        <CardGroup>
          <EmptyState compact icon="document-text-outline" title={title} />
        </CardGroup>
      );
    }
    return (
      <CardGroup>
        {summary && <FigureRow figures={buildStatusFigures(summary)} style={styles.figures} />}
        {dueItems.map((item) => (
          <DocumentRow key={item.id} item={item} onPress={openRenewalSheet} />
        ))}
      </CardGroup>
    );
  }

  return (
    <>
      <SectionHeader title={t('compliance.widget.title')} link={link} />
      <QueryState
        query={query}
        compact
        hasBanner={false}
        skeleton={<SkeletonGroup count={MAX_ROW_COUNT} />}
      >
        {renderItems}
      </QueryState>
      {renewalSheet}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { paddingVertical: spacing.md },
});
