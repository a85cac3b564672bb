import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardGroup,
  EmptyState,
  ListRow,
  QueryState,
  SectionHeader,
  SkeletonGroup,
} from '@/components/ui';
import { COMPLIANCE_KINDS } from '@/constants/compliance';
import { usePermission } from '@/context/session';
import { useComplianceItems } from '@/hooks/use-compliance';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { VehicleRead } from '@/types/api';

import { AddDocumentSheet } from './add-document-sheet';
import { DocumentStatusPill } from './document-status-pill';
import { formatExpiry } from './format-expiry';
import { useRenewalSheet } from './use-renewal-sheet';

function VehicleDocuments({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_compliance');
  const isOffline = useIsOffline();
  const query = useComplianceItems({ vehicleId });
  const { renewalSheet, openRenewalSheet } = useRenewalSheet();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  const missingKind = COMPLIANCE_KINDS.find((kind) =>
    query.data?.every((item) => item.kind !== kind),
  );
  const addLink = {
    label: t('compliance.vehicleSection.add'),
    accessibilityLabel: t('compliance.add.title'),
    disabled: isOffline,
    onPress: () => setIsAddSheetOpen(true),
  };

  return (
    <>
      <SectionHeader
        title={t('compliance.vehicleSection.title')}
        link={canEdit && missingKind ? addLink : undefined}
      />
      <QueryState query={query} compact hasBanner={false} skeleton={<SkeletonGroup count={3} />}>
        {(items) => (
          <CardGroup>
            {items.map((item) => (
              <ListRow
                key={item.id}
                title={t(`compliance.kinds.${item.kind}`)}
                subtitle={formatExpiry(item)}
                pill={<DocumentStatusPill item={item} />}
                onPress={openRenewalSheet && (() => openRenewalSheet(item))}
              />
            ))}
            {items.length === 0 && (
              <EmptyState
                compact
                icon="document-text-outline"
                title={t('compliance.empty.title')}
              />
            )}
          </CardGroup>
        )}
      </QueryState>
      {renewalSheet}
      <AddDocumentSheet
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        vehicleId={vehicleId}
        initialKind={missingKind}
      />
    </>
  );
}

/** Renders nothing for an archived vehicle, or for a role that may not view documents. */
export function VehicleDocumentsSection({
  vehicle,
}: {
  vehicle: Pick<VehicleRead, 'id' | 'archived'>;
}) {
  const canView = usePermission('view_compliance');
  return (
    canView && !vehicle.archived && <VehicleDocuments key={vehicle.id} vehicleId={vehicle.id} />
  );
}
