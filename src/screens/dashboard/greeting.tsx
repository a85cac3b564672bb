import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '@/components/ui';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/context/session';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useNow } from '@/hooks/use-now';
import { getFirstName, joinDetails } from '@/utils/text';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };

function getDayPeriod(hour: number) {
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

export function Greeting() {
  const { t } = useTranslation();
  const { name, role, workspace } = useCurrentUser();
  const isNarrow = useIsNarrowScreen();
  // The greeting addresses the user, so it follows the phone's time zone and not the workspace's.
  const hour = new Date(useNow(millisecondsInMinute)).getHours();

  return (
    <View style={styles.row}>
      {!isNarrow && <Avatar name={name} size={48} variant="header" />}
      <View style={styles.text}>
        <Text role="heading" variant="input" color="onHeaderSecondary" {...TEXT_PROPS}>
          {t(`dashboard.greeting.${getDayPeriod(hour)}`)}{' '}
          <Text variant="button" color="onHeader" {...TEXT_PROPS}>
            {getFirstName(name)}
          </Text>
        </Text>
        <Text variant="secondary" color="onHeaderSecondary" {...TEXT_PROPS}>
          {joinDetails(workspace.name, t(`labels.role.${role}`))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
