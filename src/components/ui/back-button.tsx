import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RoundButton } from './round-button';

interface BackButtonProps {
  variant?: 'header' | 'floating';
  onPress?: () => void;
}

export function BackButton({ variant, onPress }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="chevron-back"
      label={t('ui.back')}
      variant={variant}
      onPress={onPress ?? navigation.goBack}
    />
  );
}
