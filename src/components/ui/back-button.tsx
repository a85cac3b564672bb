import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RoundButton } from './round-button';

export function BackButton({ variant }: { variant?: 'header' | 'floating' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="chevron-back"
      label={t('ui.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
