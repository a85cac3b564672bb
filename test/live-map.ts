import { screen } from '@testing-library/react-native';

import type { LatestPosition } from '@/types/api';
import { buildLatestPosition, buildVehicle, mockVehicles } from '@dev/mock-api/data/vehicles';

import { advanceTime } from './clock';
import { getMapProps } from './fake-map-view';
import { emitSocketMessage } from './fake-web-socket';
import { renderScreen } from './render-screen';

export async function renderLiveMap(options?: Parameters<typeof renderScreen<'LiveMap'>>[1]) {
  const result = await renderScreen('LiveMap', options);
  await screen.findByText(/^\d+ vehicles?$/);
  return result;
}

export function setFleet(...positions: Partial<LatestPosition>[]) {
  mockVehicles.value = positions.map((overrides, index) => {
    const id = `vehicle-${index + 1}`;
    return buildVehicle({ id, position: buildLatestPosition({ vehicleId: id, ...overrides }) });
  });
}

export async function emitPosition(overrides: Partial<LatestPosition>) {
  await emitSocketMessage({ type: 'positions', positions: [buildLatestPosition(overrides)] });
  await advanceTime(1000);
}

export function getMarkerLabels() {
  return getMapProps().markers.map(({ label }) => label);
}
