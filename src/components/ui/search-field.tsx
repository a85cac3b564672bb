import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

import { useFieldStyles } from './field';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { TextInput, type TextInputProps } from './text-input';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the screen reader label. */
  placeholder: string;
  /** Rounded, with a shadow, for use over a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ isFloating = false, style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { value, placeholder, onChangeText } = inputProps;

  return (
    <View style={[fieldStyles.box, isFloating ? styles.floating : styles.inline, style]}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        {...inputProps}
      />
      {value !== '' && (
        <PressableScale
          aria-label={t('ui.clearSearch')}
          onPress={() => onChangeText('')}
          style={fieldStyles.trailingButton}
        >
          <Icon name="close-circle" size={18} color="iconMuted" />
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  inline: { minHeight: 46 },
  floating: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    borderColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
