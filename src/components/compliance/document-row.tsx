import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, type IconName } from '@/components/ui';
import { COMPLIANCE_STATUS_TONES } from '@/constants/compliance';
import type { ComplianceItemRead, ComplianceKind } from '@/types/api';
import { formatDay } from '@/utils/days';
import { joinDetails, preventWrapping } from '@/utils/text';

import { DocumentStatusPill } from './document-status-pill';

const KIND_ICONS: Record<ComplianceKind, IconName> = {
  registration: 'document-text-outline',
  insurance: 'umbrella-outline',
  inspection: 'construct-outline',
};

interface DocumentRowProps {
  item: ComplianceItemRead;
  onPress: ((item: ComplianceItemRead) => void) | undefined;
}

export function DocumentRow({ item, onPress }: DocumentRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`compliance.kinds.${item.kind}`)}
      subtitle={joinDetails(item.vehicleName, preventWrapping(formatDay(item.expiresOn)))}
      subtitleLineCount={2}
      left={<IconTile icon={KIND_ICONS[item.kind]} tone={COMPLIANCE_STATUS_TONES[item.status]} />}
      pill={<DocumentStatusPill item={item} />}
      onPress={onPress && (() => onPress(item))}
    />
  );
}
