import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAddAction } from '@/components/assets/use-add-action';
import { Card, EmptyState, SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOpenScreen } from '@/hooks/use-open-screen';

import { VehicleCard } from './vehicle-card';
import type { WidgetProps } from './widget-props';

function NoVehiclesCard() {
  const { t } = useTranslation();
  const addAction = useAddAction('vehicles');
  return (
    <Card>
      <EmptyState
        compact
        icon="car-outline"
        title={t(addAction ? 'dashboard.vehicles.empty' : 'dashboard.vehicles.emptyReadOnly')}
        action={addAction}
      />
    </Card>
  );
}

export function VehiclesHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const link = {
    label: t('ui.seeAll'),
    accessibilityLabel: t('dashboard.vehicles.seeAll'),
    onPress: () => openScreen('Assets'),
  };
  return <SectionHeader title={title} link={link} />;
}

export function VehiclesWidget({ dashboard }: WidgetProps) {
  const { t } = useTranslation();
  const vehicles = dashboard.fleet?.vehicles ?? [];
  if (vehicles.length === 0) return <NoVehiclesCard />;

  return (
    <>
      <VehiclesHeader title={t('dashboard.vehicles.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {vehicles.map((vehicle) => (
          <VehicleCard key={vehicle.id} vehicle={vehicle} />
        ))}
      </ScrollView>
    </>
  );
}

// The negative margins extend the scroll view over the gutter and the cards' shadows.
const styles = StyleSheet.create({
  carousel: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginTop: -2,
    marginBottom: -spacing.md,
  },
  cards: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
    paddingBottom: spacing.md,
  },
});
