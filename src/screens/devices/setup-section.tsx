import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildToastCallbacks } from '@/components/assets/mutation-toasts';
import {
  Banner,
  CardGroup,
  ConfirmationSheet,
  QueryState,
  SectionHeader,
  SkeletonGroup,
} from '@/components/ui';
import { usePermission } from '@/context/session';
import { useGatewayAddress, useIssuedToken, useRotateIngestToken } from '@/hooks/use-devices';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { DeviceRead } from '@/types/api';

import { CardNote } from './card-note';
import { CopyRow } from './copy-row';
import { listTokenSettings } from './token-settings';

export function SetupSection({ device }: { device: DeviceRead }) {
  const { protocol } = device;
  if (protocol === 'teltonika' || protocol === 'gt06') return <GatewaySetup protocol={protocol} />;
  return <TokenSetup device={device} protocol={protocol} />;
}

function GatewaySetup({ protocol }: { protocol: 'teltonika' | 'gt06' }) {
  const { t } = useTranslation();
  const query = useGatewayAddress();
  return (
    <>
      <SectionHeader title={t('devices.setup.title')} />
      <QueryState compact hasBanner={false} query={query} skeleton={<SkeletonGroup count={3} />}>
        {({ host, teltonikaPort, gt06Port, usesTls }) => (
          <CardGroup>
            <CopyRow label={t('devices.setup.host')} value={host} />
            <CopyRow
              label={t(usesTls ? 'devices.setup.tlsPort' : 'devices.setup.port')}
              value={String(protocol === 'teltonika' ? teltonikaPort : gt06Port)}
            />
            <CardNote text={t(`devices.protocols.${protocol}.instructions`)} />
          </CardGroup>
        )}
      </QueryState>
    </>
  );
}

function TokenSetup({ device, protocol }: { device: DeviceRead; protocol: 'http' | 'osmand' }) {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_assets');
  const isOffline = useIsOffline();
  const token = useIssuedToken(device.id);
  const { mutate, isPending } = useRotateIngestToken();
  const [isConfirming, setIsConfirming] = useState(false);

  function rotateToken() {
    setIsConfirming(false);
    mutate(device.id, buildToastCallbacks(t('devices.setup.rotated')));
  }

  const rotateLink = {
    label: t('devices.setup.rotate'),
    disabled: isOffline || isPending,
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <SectionHeader title={t('devices.setup.title')} link={canEdit ? rotateLink : undefined} />
      {token ? (
        <Banner icon="key-outline" message={t(`devices.setup.shownOnce.${protocol}`)} />
      ) : null}
      <CardGroup>
        {listTokenSettings(device, token).map(({ key, value, isMasked }) => (
          <CopyRow key={key} label={t(`devices.setup.${key}`)} value={value} isMasked={isMasked} />
        ))}
        <CardNote
          text={t(
            token ? `devices.protocols.${protocol}.instructions` : 'devices.setup.tokenHidden',
          )}
        />
      </CardGroup>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        icon="key"
        title={t('devices.setup.rotateTitle')}
        message={t('devices.setup.rotateMessage')}
        action={{
          label: t('devices.setup.rotateConfirm'),
          disabled: isPending,
          onPress: rotateToken,
        }}
      />
    </>
  );
}
