import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Icon, PressableScale, Text, type IconName } from '@/components/ui';
import { GEOFENCE_TYPE_TONES, GEOFENCE_TYPES } from '@/constants/geofence-type';
import { radii, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import type { GeofenceType } from '@/types/api';

const TYPE_ICONS: Record<GeofenceType, IconName> = {
  allowed: 'checkmark-circle-outline',
  restricted: 'ban-outline',
  speed: 'speedometer-outline',
  alert: 'notifications-outline',
};

interface TypeSelectorProps {
  value: GeofenceType;
  onChange: (type: GeofenceType) => void;
}

export function TypeSelector({ value, onChange }: TypeSelectorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sizeStyle = useIsNarrowScreen() ? styles.narrowOption : styles.regularOption;
  const label = t('geofenceEditor.type');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {GEOFENCE_TYPES.map((type) => (
          <PressableScale
            key={type}
            role="radio"
            aria-checked={type === value}
            style={[styles.option, sizeStyle, type === value && styles.selectedOption]}
            onPress={() => onChange(type)}
          >
            <Icon name={TYPE_ICONS[type]} tone={GEOFENCE_TYPE_TONES[type]} size={22} />
            <Text variant="pill" numberOfLines={1} adjustsFontSizeToFit>
              {t(`geofenceEditor.types.${type}`)}
            </Text>
          </PressableScale>
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  regularOption: { flex: 1, paddingVertical: spacing.md },
  // The longest label does not fit a quarter of a narrow row.
  narrowOption: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  selectedOption: { borderColor: colors.brand, backgroundColor: colors.brandContainer },
}));
