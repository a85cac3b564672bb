import { useTranslation } from 'react-i18next';

import { AssignedVehicleRow } from '@/components/assets/assigned-vehicle-row';
import { CardGroup, QueryState, SectionHeader, SkeletonGroup } from '@/components/ui';
import { NoAssignmentCard } from '@/components/vehicles/no-assignment-card';
import { useCurrentUser } from '@/context/session';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { useOperator } from '@/hooks/use-operators';

/** The live map lists the rest. */
const MAX_ROW_COUNT = 3;

export function OwnVehiclesSection() {
  const { t } = useTranslation();
  const { operatorId } = useCurrentUser();
  const openScreen = useOpenScreen();
  const operatorQuery = useOperator(operatorId ?? undefined);
  const vehicleCount = operatorQuery.data?.vehicles.length ?? 0;

  const link = {
    label: t('profile.allVehicles', { count: vehicleCount }),
    onPress: () => openScreen('LiveMap'),
  };

  return (
    <>
      <SectionHeader
        title={t('profile.vehicles')}
        link={vehicleCount > MAX_ROW_COUNT ? link : undefined}
      />
      {operatorId ? (
        <QueryState
          compact
          hasBanner={false}
          query={operatorQuery}
          skeleton={<SkeletonGroup count={1} />}
          isEmpty={() => vehicleCount === 0}
          empty={<NoAssignmentCard />}
        >
          {({ vehicles }) => (
            <CardGroup>
              {vehicles.slice(0, MAX_ROW_COUNT).map((vehicle) => (
                <AssignedVehicleRow
                  key={vehicle.id}
                  vehicle={vehicle}
                  onPress={() => openScreen('LiveMap', { vehicleId: vehicle.id })}
                />
              ))}
            </CardGroup>
          )}
        </QueryState>
      ) : (
        <NoAssignmentCard />
      )}
    </>
  );
}
