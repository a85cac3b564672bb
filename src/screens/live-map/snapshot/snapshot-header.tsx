import { useTranslation } from 'react-i18next';

import { MapHeader } from '@/components/map/map-header';
import { Chip } from '@/components/ui';

import type { useFollowCamera } from '../use-live-camera';

interface SnapshotHeaderProps {
  /** Absent when there is no marker to follow. */
  followCamera?: ReturnType<typeof useFollowCamera>;
  onBack: () => void;
}

export function SnapshotHeader({ followCamera, onBack }: SnapshotHeaderProps) {
  const { t } = useTranslation();

  return (
    <MapHeader onBack={onBack}>
      {followCamera && (
        <Chip
          isFloating
          icon="locate"
          label={t(followCamera.isFollowing ? 'snapshot.following' : 'snapshot.follow')}
          selected={followCamera.isFollowing}
          onPress={
            followCamera.isFollowing ? followCamera.stopFollowing : followCamera.resumeFollowing
          }
        />
      )}
    </MapHeader>
  );
}
