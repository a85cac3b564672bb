import { useTranslation } from 'react-i18next';

import { MapDetailPanel } from '@/components/map/map-detail-panel';
import { Banner, EmptyState, QueryState, Skeleton } from '@/components/ui';
import { EngineLockedBanner } from '@/components/vehicles/engine-locked-banner';
import { radii, sizes } from '@/constants/theme';

import type { VehicleSelection } from '../use-vehicle-selection';
import { CurrentTripCard } from './current-trip-card';
import { LocationRow } from './location-row';
import { MotionCard } from './motion-card';
import { SnapshotActions } from './snapshot-actions';
import { PHOTO_HEIGHT, VehicleSummary } from './vehicle-summary';

const MIN_MAP_HEIGHT = 128;
const TRIP_CARD_HEIGHT = 98;

interface SnapshotPanelProps {
  selection: VehicleSelection;
  onHeightChange: (height: number) => void;
}

export function SnapshotPanel({ selection, onHeightChange }: SnapshotPanelProps) {
  const { t } = useTranslation();

  return (
    <MapDetailPanel
      collapsedContentHeight={PHOTO_HEIGHT}
      minMapHeight={MIN_MAP_HEIGHT}
      onHeightChange={onHeightChange}
    >
      {selection.isNotFound ? (
        <EmptyState
          compact
          icon="car-outline"
          title={t('snapshot.notFound.title')}
          message={t('snapshot.notFound.message')}
        />
      ) : (
        <QueryState
          compact
          query={selection.query}
          header={<VehicleState selection={selection} />}
          skeleton={
            <>
              <Skeleton height={TRIP_CARD_HEIGHT} radius={radii.control} />
              <Skeleton height={sizes.control} radius={radii.control} />
            </>
          }
        >
          {({ vehicle, currentTrip }) => (
            <>
              {selection.position && <CurrentTripCard trip={currentTrip} />}
              <SnapshotActions vehicle={vehicle} />
            </>
          )}
        </QueryState>
      )}
    </MapDetailPanel>
  );
}

/** Renders from the live position, so it shows before the snapshot has loaded, and offline. */
function VehicleState({ selection: { position, query } }: { selection: VehicleSelection }) {
  const { t } = useTranslation();
  const vehicle = query.data?.vehicle;
  const summary = position ?? (vehicle && { ...vehicle, operatorName: vehicle.operator?.name });

  return (
    <>
      {summary && <VehicleSummary vehicle={summary} position={position} />}
      {vehicle?.engineLocked && <EngineLockedBanner />}
      {position && <LocationRow position={position} />}
      {position && <MotionCard position={position} distanceTodayKm={query.data?.distanceTodayKm} />}
      {vehicle && !position && (
        <Banner
          tone="grey"
          icon="location-outline"
          message={t(vehicle.deviceId ? 'snapshot.noPosition' : 'snapshot.noTracker')}
        />
      )}
    </>
  );
}
