import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, PressableScale, Text, type IconName } from '@/components/ui';
import { applyOpacity, radii, shadows } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import type { TabName } from '@/types/navigation';

/** Below this window width, adjacent long labels touch at the regular size. */
const MIN_REGULAR_WIDTH = 360;
/** The circle's part above the bar, where a finger that moves would otherwise cancel the press. */
const RAISED_HIT_SLOP = { top: 26 };

const TAB_ICONS = {
  Dashboard: 'grid',
  Alerts: 'notifications',
  LiveMap: 'map',
  Assets: 'car',
  More: 'menu',
  Trips: 'trail-sign',
  Profile: 'person',
  Compliance: 'document-text',
  Behavior: 'speedometer',
} as const satisfies Record<TabName, IconName>;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  isRaised: boolean;
  badge?: number | string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** As in the system tab bars, the text does not scale: five labels share the screen's width. */
export function TabButton({
  name,
  isSelected,
  isRaised,
  badge,
  accessibilityLabel,
  onPress,
}: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const label = t(`tabs.${name}`);
  const icon = TAB_ICONS[name];
  const color = isSelected ? 'brand' : 'textSecondary';

  return (
    <PressableScale
      accessibilityRole="tab"
      accessibilityLabel={accessibilityLabel ?? label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-selected={isSelected}
      hitSlop={isRaised ? RAISED_HIT_SLOP : undefined}
      style={styles.button}
      onPress={onPress}
    >
      {isRaised ? (
        <View style={styles.halo}>
          <View style={styles.raisedCircle}>
            <Icon name={icon} size={26} color="onPrimary" />
          </View>
        </View>
      ) : (
        <>
          {isSelected && <View style={styles.indicator} />}
          <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        </>
      )}
      <Text
        allowFontScaling={false}
        color={color}
        weight={isSelected ? 'bold' : 'medium'}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {label}
      </Text>
      {badge !== undefined && (
        <View style={styles.badge}>
          <Text allowFontScaling={false} color="onPrimary" weight="bold" style={styles.badgeText}>
            {badge}
          </Text>
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { flex: 1, height: 54, alignItems: 'center', justifyContent: 'flex-end', gap: 1 },
  label: { width: 80, fontSize: 11, lineHeight: 16, textAlign: 'center' },
  narrowLabel: { fontSize: 10, letterSpacing: -0.1 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 20,
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
  halo: {
    position: 'absolute',
    top: -32,
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.primary, 0.12),
  },
  raisedCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  badge: {
    position: 'absolute',
    top: 6,
    left: '50%',
    minWidth: 19,
    marginLeft: 4,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
  badgeText: { fontSize: 10, lineHeight: 15, textAlign: 'center' },
}));
