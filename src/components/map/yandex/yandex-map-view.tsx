import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { YamapInstance } from 'react-native-yamap-plus';

import type { MapViewComponent, MapViewProps } from '@/types/map';

import { YandexMap } from './yandex-map';

/** Returns the production `MapView`. MapKit is initialized once, when the first map mounts. */
export function createYandexMapView(apiKey: string): MapViewComponent {
  let initialization: Promise<void> | undefined;

  async function initializeMapKit(): Promise<void> {
    if (apiKey === '') {
      throw new Error('Yandex MapKit apiKey is empty');
    }
    initialization ??= YamapInstance.init(apiKey).catch((error: Error) => {
      initialization = undefined;
      throw error;
    });
    return initialization;
  }

  return function YandexMapView(props: MapViewProps): ReactElement | null {
    const [isInitialized, setIsInitialized] = useState(false);
    const reportError = useEffectEvent(props.onError);

    useEffect(() => {
      initializeMapKit().then(
        () => setIsInitialized(true),
        (error: Error) => reportError(error),
      );
    }, []);

    return isInitialized ? <YandexMap {...props} /> : null;
  };
}
