import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CardGroup,
  Footnote,
  IconTile,
  ListRow,
  SectionHeader,
  SegmentedControl,
} from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useDeviceSettings, type DeviceSettings } from '@/context/device-settings';
import { useCurrentUser } from '@/context/session';
import type { DistanceUnit } from '@/types/api';

const DISTANCE_UNITS: DistanceUnit[] = ['km', 'mi'];
const APPEARANCES: DeviceSettings['appearance'][] = ['system', 'light', 'dark'];

export function DisplaySettings() {
  const { t } = useTranslation();
  const { workspace } = useCurrentUser();
  const { appearance, distanceUnit, updateDeviceSettings } = useDeviceSettings();

  function selectDistanceUnit(unit: DistanceUnit) {
    updateDeviceSettings({ distanceUnit: unit === workspace.distanceUnit ? null : unit });
  }

  return (
    <>
      <SectionHeader title={t('settings.display')} />
      <CardGroup>
        <View style={styles.setting}>
          <ListRow
            title={t('settings.units.label')}
            subtitle={t(`settings.defaultUnit.${workspace.distanceUnit}`)}
            subtitleLineCount={0}
            left={<IconTile icon="speedometer-outline" size={sizes.menuTile} />}
          />
          <SegmentedControl
            accessibilityLabel={t('settings.units.label')}
            options={DISTANCE_UNITS.map((value) => ({
              value,
              label: t(`settings.units.${value}`),
            }))}
            value={distanceUnit ?? workspace.distanceUnit}
            onChange={selectDistanceUnit}
          />
        </View>
        <View style={styles.setting}>
          <ListRow
            title={t('settings.appearance.label')}
            left={<IconTile icon="contrast-outline" size={sizes.menuTile} />}
          />
          <SegmentedControl
            accessibilityLabel={t('settings.appearance.label')}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={appearance}
            onChange={(value) => updateDeviceSettings({ appearance: value })}
          />
        </View>
      </CardGroup>
      <Footnote>
        {t('settings.timeZone', { timeZone: workspace.timezone.replaceAll('_', ' ') })}
      </Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  setting: { paddingBottom: spacing.lg },
});
