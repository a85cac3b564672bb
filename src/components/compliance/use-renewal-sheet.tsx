import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import { usePermission } from '@/context/session';
import type { ComplianceItemRead } from '@/types/api';

import { RenewDocumentForm } from './renew-document-form';

/** Render `renewalSheet`. `openRenewalSheet` is undefined for a role that may not edit documents. */
export function useRenewalSheet() {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_compliance');
  // `item` outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [item, setItem] = useState<ComplianceItemRead>();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function openSheet(selectedItem: ComplianceItemRead) {
    setItem(selectedItem);
    setIsOpen(true);
  }

  const renewalSheet = (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={item && t(`compliance.kinds.${item.kind}`)}>
      {item && <RenewDocumentForm key={item.id} item={item} onDone={closeSheet} />}
    </Sheet>
  );

  return { renewalSheet, openRenewalSheet: canEdit ? openSheet : undefined };
}
