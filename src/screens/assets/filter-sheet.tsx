import type { TFunction } from 'i18next';
import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipRow, Field, Sheet, type SheetControlProps } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';

/** At most one option of a group is selected. */
export interface FilterGroup<Query> {
  title: string;
  options: { label: string; params: Partial<Query>; tone?: Tone }[];
}

export function buildAssignmentGroup(t: TFunction): FilterGroup<{ assigned: boolean }> {
  return {
    title: t('assets.filters.assignment'),
    options: [
      { label: t('assets.assigned'), params: { assigned: true } },
      { label: t('assets.unassigned'), params: { assigned: false } },
    ],
  };
}

interface FilterSheetProps<Query> extends SheetControlProps {
  groups: FilterGroup<Query>[];
  filter: Partial<Query>;
  onChange: (filter: Partial<Query>) => void;
}

export function FilterSheet<Query extends object>({
  groups,
  filter,
  onChange,
  ...sheetProps
}: FilterSheetProps<Query>) {
  const { t } = useTranslation();

  function toggleOption(group: FilterGroup<Query>, params: Partial<Query>) {
    const groupKeys = group.options.flatMap((option) => Object.keys(option.params));
    const otherParams = omit(filter, groupKeys);
    onChange(isMatch(filter, params) ? otherParams : { ...otherParams, ...params });
  }

  return (
    <Sheet title={t('assets.filters.title')} {...sheetProps}>
      {groups.map((group) => (
        <Field key={group.title} label={group.title}>
          <ChipRow wrap>
            {group.options.map(({ label, params, tone }) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                dotTone={tone}
                selected={isMatch(filter, params)}
                onPress={() => toggleOption(group, params)}
              />
            ))}
          </ChipRow>
        </Field>
      ))}
      <View style={styles.buttons}>
        <Button
          variant="outline"
          label={t('ui.clear')}
          onPress={() => onChange({})}
          style={styles.clearButton}
        />
        <Button
          label={t('assets.filters.done')}
          onPress={sheetProps.onClose}
          style={styles.doneButton}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  clearButton: { flex: 1 },
  doneButton: { flex: 2 },
});
