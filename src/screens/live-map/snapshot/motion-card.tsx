import { useTranslation } from 'react-i18next';

import { Card, FigureRow } from '@/components/ui';
import { useFormatters } from '@/hooks/use-formatters';
import type { LatestPosition } from '@/types/api';
import { formatCompassPoint } from '@/utils/location';

interface MotionCardProps {
  position: LatestPosition;
  distanceTodayKm: number | undefined;
}

export function MotionCard({ position, distanceTodayKm }: MotionCardProps) {
  const { t } = useTranslation();
  const { getDistanceFigure, getSpeedFigure } = useFormatters();
  const { status, speedKmh, heading } = position;
  const distanceFigure =
    distanceTodayKm === undefined
      ? { value: t('snapshot.missingValue') }
      : getDistanceFigure(distanceTodayKm);

  return (
    <Card variant="inset">
      <FigureRow
        figures={[
          {
            ...getSpeedFigure(speedKmh),
            label: t(status === 'offline' ? 'snapshot.lastSpeed' : 'snapshot.speed'),
          },
          {
            value: t('snapshot.degrees', { heading }),
            unit: formatCompassPoint(heading),
            label: t('snapshot.heading'),
          },
          { ...distanceFigure, label: t('snapshot.today') },
        ]}
      />
    </Card>
  );
}
