import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryState,
  RoundButton,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { radii } from '@/constants/theme';
import { usePermission } from '@/context/session';
import { useInvalidateResources } from '@/hooks/use-invalidate-resources';
import { useIsOffline } from '@/hooks/use-is-offline';
import { hasErrorCode } from '@/utils/api-error';

import type { AssetKind } from './asset-kind';

interface AssetProfileProps<Asset> {
  kind: AssetKind;
  query: UseQueryResult<Asset>;
  title: string | undefined;
  subtitle: string | undefined;
  /** The height of the first card, for the skeleton. */
  summaryHeight: number;
  onEdit: () => void;
  children: (asset: Asset) => ReactNode;
}

export function AssetProfile<Asset>({
  kind,
  query,
  title,
  subtitle,
  summaryHeight,
  onEdit,
  children,
}: AssetProfileProps<Asset>) {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_assets');
  const isOffline = useIsOffline();
  const refreshAssets = useInvalidateResources('assets');
  // An asset that has left the user's scope must not stay on screen from the cache.
  const isNotFound = hasErrorCode(query.error, 'not_found');
  const data = isNotFound ? undefined : query.data;

  const editButton = (
    <RoundButton
      icon="create-outline"
      label={t(`${kind}.edit`)}
      disabled={isOffline || !data}
      onPress={onEdit}
    />
  );
  const skeleton = (
    <>
      <Skeleton height={summaryHeight} radius={radii.card} />
      <SkeletonGroup count={3} />
    </>
  );

  return (
    <Screen title={title ?? t(`${kind}.title`)} subtitle={subtitle} actions={canEdit && editButton}>
      <ScrollContent onRefresh={refreshAssets}>
        <QueryState query={{ ...query, data }} skeleton={skeleton}>
          {children}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
