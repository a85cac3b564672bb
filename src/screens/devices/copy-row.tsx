import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, showToast, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';

interface CopyRowProps {
  label: string;
  value: string;
  /** `value` holds a mask in place of the token, so there is nothing to copy. */
  isMasked?: boolean;
}

export function CopyRow({ label, value, isMasked = false }: CopyRowProps) {
  const { t } = useTranslation();

  async function copyValue() {
    if (await setStringAsync(value)) showToast(t('devices.setup.copied'));
    else showToast(t('devices.setup.copyFailed'), 'error');
  }

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="secondary">{label}</Text>
        <Text weight="medium" selectable={!isMasked}>
          {value}
        </Text>
      </View>
      {!isMasked && (
        <IconButton
          icon="copy-outline"
          label={t('devices.setup.copy', { label })}
          size={sizes.touchTarget}
          onPress={() => void copyValue()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
