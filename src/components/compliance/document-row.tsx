import truncate from 'lodash/truncate';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, type IconName } from '@/components/ui';
import { COMPLIANCE_STATUS_TONES } from '@/constants/compliance';
import type { ComplianceItemRead, ComplianceKind } from '@/types/api';
import { formatDay } from '@/utils/days';
import { joinDetails, preventWrapping } from '@/utils/text';

import { DocumentStatusPill } from './document-status-pill';

/** Leaves room for the date in the subtitle's two lines. */
const MAX_VEHICLE_NAME_LENGTH = 32;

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
  const vehicleName = truncate(item.vehicleName, {
    length: MAX_VEHICLE_NAME_LENGTH,
    omission: '…',
  });
  return (
    <ListRow
      title={t(`compliance.kinds.${item.kind}`)}
      subtitle={joinDetails(vehicleName, preventWrapping(formatDay(item.expiresOn)))}
      subtitleLineCount={2}
      left={<IconTile icon={KIND_ICONS[item.kind]} tone={COMPLIANCE_STATUS_TONES[item.status]} />}
      pill={<DocumentStatusPill item={item} />}
      onPress={onPress && (() => onPress(item))}
    />
  );
}
