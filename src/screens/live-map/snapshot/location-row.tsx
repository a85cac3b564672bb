import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, IconTile, ListRow, showToast } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import type { LatestPosition } from '@/types/api';
import { formatFixDetails, formatLocation } from '@/utils/location';

export function LocationRow({ position }: { position: LatestPosition }) {
  const { t } = useTranslation();
  const now = useNow();
  const location = formatLocation(position);

  async function copyLocation(): Promise<void> {
    if (await setStringAsync(location)) showToast(t('snapshot.addressCopied'));
    else showToast(t('snapshot.copyFailed'), 'error');
  }

  return (
    <ListRow
      title={location}
      subtitle={formatFixDetails(position, now)}
      subtitleLineCount={2}
      left={<IconTile icon="location-outline" />}
      right={
        <IconButton
          variant="text"
          icon="copy-outline"
          label={t('snapshot.copyAddress')}
          size={sizes.touchTarget}
          style={styles.copyButton}
          onPress={() => void copyLocation()}
        />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: 0 },
  copyButton: { marginHorizontal: -10 },
});
