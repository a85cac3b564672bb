import round from 'lodash/round';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

interface ScoreLossProps {
  loss: number;
  fractionDigits?: number;
}

/** "−3", or "<1" for a loss that rounds to zero. */
export function ScoreLoss({ loss, fractionDigits = 0 }: ScoreLossProps) {
  const { t } = useTranslation();
  const value = round(loss, fractionDigits);
  return (
    <Text variant="rowTitle" tone={value > 0 ? 'red' : 'grey'} tabular>
      {value > 0
        ? t('behavior.loss', { value: value.toFixed(fractionDigits) })
        : t('behavior.smallLoss', { value: 1 / 10 ** fractionDigits })}
    </Text>
  );
}
