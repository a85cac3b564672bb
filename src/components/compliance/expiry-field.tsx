import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, DateSheet, SelectField } from '@/components/ui';
import { formatDay, shiftMonth, type Day } from '@/utils/days';

const TERMS = [
  { name: 'sixMonths', monthCount: 6 },
  { name: 'oneYear', monthCount: 12 },
  { name: 'twoYears', monthCount: 24 },
] as const;

interface ExpiryFieldProps {
  /** Empty until the user chooses a day. */
  value: Day;
  /** The day that the preset terms are counted from. */
  termStartDay: Day;
  error: string | undefined;
  onChange: (day: Day) => void;
}

export function ExpiryField({ value, termStartDay, error, onChange }: ExpiryFieldProps) {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const label = t('compliance.form.expiresOn');

  return (
    <>
      <SelectField
        label={label}
        icon="calendar-outline"
        valueLabel={value && formatDay(value)}
        placeholder={t('compliance.form.chooseDate')}
        error={error}
        onPress={() => setIsCalendarOpen(true)}
      />
      <ChipRow wrap>
        {TERMS.map(({ name, monthCount }) => {
          const day = shiftMonth(termStartDay, monthCount);
          return (
            <Chip
              key={name}
              role="radio"
              label={t(`compliance.form.terms.${name}`)}
              selected={day === value}
              onPress={() => onChange(day)}
            />
          );
        })}
      </ChipRow>
      <DateSheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={label}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
