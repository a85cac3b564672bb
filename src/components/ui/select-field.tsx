import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, useFieldStyles, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface SelectFieldProps extends FieldProps {
  /** The selection as the user reads it. */
  valueLabel?: string | null;
  placeholder: string;
  icon?: IconName;
  /** Opens the picker: an `OptionSheet` or a `DateSheet`. */
  onPress: () => void;
}

export function SelectField({
  valueLabel,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const text = valueLabel || placeholder;
  return (
    <Field {...fieldProps}>
      <PressableScale
        aria-label={t('ui.fieldValue', { label: fieldProps.label, value: text })}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalidBox]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <Text
          variant="input"
          color={valueLabel ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="iconMuted" />
      </PressableScale>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
