import { useTranslation } from 'react-i18next';

import { usePermission } from '@/context/session';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useOpenScreen } from '@/hooks/use-open-screen';

import type { AssetKind } from './asset-kind';

const FORM_SCREENS = {
  vehicles: 'VehicleForm',
  devices: 'DeviceForm',
  operators: 'OperatorForm',
} as const;

/** The props of a button that adds an asset, or undefined for a role that may not. */
export function useAddAction(kind: AssetKind) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const canEdit = usePermission('edit_assets');
  const isOffline = useIsOffline();

  if (!canEdit) return undefined;
  return {
    icon: 'add',
    label: t(`${kind}.add`),
    disabled: isOffline,
    onPress: () => openScreen(FORM_SCREENS[kind]),
  } as const;
}
