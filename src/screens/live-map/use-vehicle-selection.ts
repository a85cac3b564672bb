import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useVehiclePosition, useVehicleSnapshot } from '@/hooks/use-positions';
import type { LatestPosition } from '@/types/api';
import type { TabParams } from '@/types/navigation';
import { hasErrorCode } from '@/utils/api-error';
import { selectNewerPosition } from '@/utils/positions';

export type VehicleSelection = ReturnType<typeof useVehicleSelection>;

/** The selection is the `vehicleId` route param, so other screens and links can open a snapshot. */
export function useVehicleSelection(vehicleId: string | undefined) {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'LiveMap'>>();
  const livePosition = useVehiclePosition(vehicleId);
  const query = useVehicleSnapshot(vehicleId);

  function clearSelection(): void {
    navigation.setParams({ vehicleId: undefined });
  }

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: vehicleId ? 'none' : 'flex' } });
  }, [navigation, vehicleId]);

  useHardwareBack(vehicleId !== undefined, clearSelection);

  const isNotFound = hasErrorCode(query.error, 'not_found');

  function findPosition(): LatestPosition | undefined {
    if (!vehicleId || isNotFound) return undefined;
    const snapshotPosition = query.data?.vehicle.position;
    return snapshotPosition ? selectNewerPosition(livePosition, snapshotPosition) : livePosition;
  }

  return {
    query,
    position: findPosition(),
    isNotFound,
    selectVehicle: (id: string) => navigation.setParams({ vehicleId: id }),
    clearSelection,
  };
}
