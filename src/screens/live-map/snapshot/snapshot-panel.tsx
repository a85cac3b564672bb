import { useTranslation } from 'react-i18next';

import { MapDetailPanel } from '@/components/map/map-detail-panel';
import { MissingDetailsBanner } from '@/components/map/missing-details-banner';
import { Banner, EmptyState, QueryState, Skeleton } from '@/components/ui';
import { EngineLockedBanner } from '@/components/vehicles/engine-locked-banner';
import { radii, sizes } from '@/constants/theme';
import type { VehicleSnapshot } from '@/types/api';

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
  const { query, isNotFound } = selection;

  return (
    <MapDetailPanel
      collapsedContentHeight={PHOTO_HEIGHT}
      minMapHeight={MIN_MAP_HEIGHT}
      footer={query.data && !isNotFound && <SnapshotActions vehicle={query.data.vehicle} />}
      onHeightChange={onHeightChange}
    >
      {isNotFound ? (
        <EmptyState
          compact
          icon="car-outline"
          title={t('snapshot.notFound.title')}
          message={t('snapshot.notFound.message')}
        />
      ) : (
        <SnapshotContent selection={selection} />
      )}
    </MapDetailPanel>
  );
}

/** The parts that need only the live position show before the snapshot has loaded, and offline. */
function SnapshotContent({ selection: { position, query } }: { selection: VehicleSelection }) {
  const { t } = useTranslation();
  const vehicle = query.data?.vehicle;
  const summary = position ?? (vehicle && { ...vehicle, operatorName: vehicle.operator?.name });

  const positionDetails = position && (
    <>
      <LocationRow position={position} />
      <MotionCard position={position} distanceTodayKm={query.data?.distanceTodayKm} />
    </>
  );

  function renderTrip(snapshot: VehicleSnapshot) {
    if (position) return <CurrentTripCard trip={snapshot.currentTrip} />;
    const message = t(snapshot.vehicle.deviceId ? 'snapshot.noPosition' : 'snapshot.noTracker');
    return <Banner tone="grey" icon="location-outline" message={message} />;
  }

  return (
    <>
      {summary && <VehicleSummary vehicle={summary} position={position} />}
      {vehicle?.engineLocked && <EngineLockedBanner />}
      {position && query.isLoadingError ? (
        <>
          {positionDetails}
          <MissingDetailsBanner onRetry={() => void query.refetch()} />
        </>
      ) : (
        <QueryState compact query={query} header={positionDetails} skeleton={<SnapshotSkeleton />}>
          {renderTrip}
        </QueryState>
      )}
    </>
  );
}

function SnapshotSkeleton() {
  return (
    <>
      <Skeleton height={TRIP_CARD_HEIGHT} radius={radii.control} />
      <Skeleton height={sizes.control} radius={radii.control} />
    </>
  );
}
