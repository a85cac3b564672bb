import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useIsTabScreen } from '@/hooks/use-is-tab-screen';
import { useVehicleSnapshot } from '@/hooks/use-positions';
import { hasErrorCode } from '@/utils/api-error';
import type { LatestPosition } from '@/types/api';
import type { TabParams } from '@/types/navigation';
import { selectNewerPosition } from '@/utils/positions';

export type VehicleSelection = ReturnType<typeof useVehicleSelection>;

/** The selection is the `vehicleId` route param, so other screens and links can open a snapshot. */
export function useVehicleSelection(
  vehicleId: string | undefined,
  positions: LatestPosition[] | undefined,
) {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'LiveMap'>>();
  const isTabScreen = useIsTabScreen();
  const [isPushedSnapshot] = useState(!isTabScreen && vehicleId !== undefined);
  const query = useVehicleSnapshot(vehicleId);

  function clearSelection(): void {
    if (isPushedSnapshot) navigation.goBack();
    else navigation.setParams({ vehicleId: undefined });
  }

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: vehicleId ? 'none' : 'flex' } });
  }, [navigation, vehicleId]);

  useHardwareBack(vehicleId !== undefined, clearSelection);

  const isNotFound = hasErrorCode(query.error, 'not_found');

  function findPosition(): LatestPosition | undefined {
    if (!vehicleId || isNotFound) return undefined;
    const livePosition = positions?.find((position) => position.vehicleId === vehicleId);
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
