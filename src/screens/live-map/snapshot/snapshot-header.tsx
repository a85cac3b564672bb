import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, RoundButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTopInset } from '@/hooks/use-top-inset';

import type { useFollowCamera } from '../use-live-camera';

interface SnapshotHeaderProps {
  /** Absent when there is no marker to follow. */
  followCamera?: ReturnType<typeof useFollowCamera>;
  onBack: () => void;
}

export function SnapshotHeader({ followCamera, onBack }: SnapshotHeaderProps) {
  const { t } = useTranslation();
  const paddingTop = useTopInset() + spacing.xs;

  return (
    <View style={[styles.header, { paddingTop }]}>
      <RoundButton variant="floating" icon="chevron-back" label={t('ui.back')} onPress={onBack} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
