import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';

import { Button } from './button';
import { OptionList, type Option, type OptionSearch } from './option-list';
import { Sheet, type SheetControlProps } from './sheet';
import { useSheetBottomPadding } from './sheet-content';

const SEARCHABLE_SHEET_HEIGHT = '90%';

interface BaseProps<Value> extends SheetControlProps {
  title: string;
  options: readonly Option<Value>[];
}

interface OptionSheetProps<Value> extends BaseProps<Value> {
  /** Adds a search field and virtualizes the list. */
  search?: OptionSearch;
  /** Set if `onChange` sends a request, to disable the options offline. */
  requiresNetwork?: boolean;
  value: Value | undefined;
  onChange: (value: Value, option: Option<Value>) => void;
}

/** Picks one option. `onClose` is called before `onChange`, which may therefore open another sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  search,
  requiresNetwork = false,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isOffline = useIsOffline();
  const bottomPadding = useSheetBottomPadding();

  function selectOption(option: Option<Value>) {
    sheetProps.onClose();
    onChange(option.value, option);
  }

  return (
    <Sheet {...sheetProps} height={search && SEARCHABLE_SHEET_HEIGHT}>
      <OptionList
        role="radio"
        options={options}
        search={search}
        selectedValues={[value]}
        disabled={requiresNetwork && isOffline}
        bottomOverlap={bottomPadding}
        onPress={selectOption}
      />
    </Sheet>
  );
}

interface MultiOptionSheetProps<Value> extends BaseProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

function MultiOptionForm<Value extends string | number>({
  options,
  values,
  onChange,
  onClose,
}: MultiOptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [draftValues, setDraftValues] = useState([...values]);

  function applyValues(nextValues: Value[]) {
    onClose();
    onChange(nextValues);
  }

  return (
    <>
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={draftValues}
        onPress={(option) => setDraftValues(xor(draftValues, [option.value]))}
      />
      <View style={styles.buttons}>
        <Button
          variant="outline"
          label={t('ui.clear')}
          onPress={() => applyValues([])}
          style={styles.clearButton}
        />
        <Button
          label={t('ui.apply')}
          onPress={() => applyValues(draftValues)}
          style={styles.applyButton}
        />
      </View>
    </>
  );
}

/** Picks several options. `onChange` is called when the user applies or clears the selection. */
export function MultiOptionSheet<Value extends string | number>(
  props: MultiOptionSheetProps<Value>,
) {
  const { isOpen, onClose, title } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <MultiOptionForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  clearButton: { flex: 1 },
  applyButton: { flex: 2 },
});
