import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TABS_BY_ROLE } from '@/constants/tabs';
import { useCurrentUser } from '@/context/session';
import { useUnacknowledgedAlertCount } from '@/hooks/use-unacknowledged-alert-count';
import type { RootStackParams, TabName } from '@/types/navigation';
import { formatAlertCount } from '@/utils/alert-text';

import { SCREENS } from './screens';
import { TabBar } from './tab-bar';

const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator<RootStackParams>();

export function TabNavigator() {
  const { t } = useTranslation();
  const tabNames = TABS_BY_ROLE[useCurrentUser().role];
  const alertCount = useUnacknowledgedAlertCount();

  function getOptions(name: TabName): BottomTabNavigationOptions {
    if (name !== 'Alerts' || !alertCount) return {};
    const badge = formatAlertCount(alertCount, MAX_BADGE_COUNT);
    return {
      tabBarBadge: badge,
      tabBarAccessibilityLabel: t('tabs.alertsWithBadge', { badge }),
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabNames={tabNames} />}
    >
      {tabNames.map((name) => renderTabScreen(name, getOptions(name)))}
    </Tabs.Navigator>
  );
}

function renderTabScreen<Name extends TabName>(name: Name, options: BottomTabNavigationOptions) {
  return <Tabs.Screen key={name} name={name} component={SCREENS[name]} options={options} />;
}
