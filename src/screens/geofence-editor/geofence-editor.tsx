import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapDetailPanel } from '@/components/map/map-detail-panel';
import {
  Button,
  FocusedStatusBar,
  FormStatus,
  showToast,
  useDiscardConfirmation,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSaveGeofence } from '@/hooks/use-geofences';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { GeofenceCreate, GeofenceRead } from '@/types/api';
import { applyServerErrors } from '@/utils/form-errors';

import { DeleteGeofenceButton } from './delete-geofence-button';
import { DrawingMap } from './drawing-map';
import { GeofenceFields } from './geofence-fields';
import { useEditorCamera } from './use-editor-camera';
import { useGeofenceForm } from './use-geofence-form';

const NAME_FIELD_HEIGHT = 78;
/** Leaves room to draw below the toolbar on a small phone. */
const MIN_MAP_HEIGHT = 250;

/** Creates a geofence if `geofence` is undefined. */
export function GeofenceEditor({ geofence }: { geofence?: GeofenceRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [panelHeight, setPanelHeight] = useState(0);
  const camera = useEditorCamera(geofence, panelHeight);
  const saveMutation = useSaveGeofence(geofence?.id);
  const formProps = useGeofenceForm(geofence);
  const { form, unitInputs } = formProps;
  const { errors, isDirty, isSubmitting } = form.formState;
  const { discardSheet, allowLeaving } = useDiscardConfirmation(isDirty);

  function fitCameraToCircle() {
    const center = form.getValues('center');
    const radiusM = unitInputs.radius.parseText(form.getValues('radiusM'));
    if (center && radiusM) camera.fitCircle(center, radiusM);
  }

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  async function saveGeofence(request: GeofenceCreate) {
    try {
      await saveMutation.mutateAsync(request, { onSuccess: closeEditor });
      showToast(t('geofenceEditor.saved', { name: request.name }));
    } catch (error) {
      applyServerErrors(error, form);
    }
  }

  const submitForm = form.handleSubmit(saveGeofence, () => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  });

  const footer = (
    <>
      <FormStatus error={errors.root?.server?.message} />
      <View style={styles.actions}>
        {geofence && <DeleteGeofenceButton geofence={geofence} onDeleted={closeEditor} />}
        <Button
          label={t('geofenceEditor.save')}
          loading={isSubmitting}
          disabled={isOffline}
          onPress={() => void submitForm()}
          style={styles.saveButton}
        />
      </View>
    </>
  );

  return (
    <View style={styles.screen}>
      <FocusedStatusBar />
      <DrawingMap {...formProps} geofenceId={geofence?.id} camera={camera} />
      <MapDetailPanel
        collapsedContentHeight={NAME_FIELD_HEIGHT}
        minMapHeight={MIN_MAP_HEIGHT}
        footer={footer}
        onHeightChange={setPanelHeight}
      >
        <GeofenceFields {...formProps} isNew={!geofence} onRadiusTyped={fitCameraToCircle} />
      </MapDetailPanel>
      {discardSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
});
