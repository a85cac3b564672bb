import isEqual from 'lodash/isEqual';
import { memo, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { ImageURISource } from 'react-native';
import { Marker, type MarkerProps } from 'react-native-yamap-plus';

import type { MapMarker, MarkerIcon } from '@/types/map';

import { MarkerIconView } from '../marker-icon-view';
import { getLabelOffset, MarkerLabelView } from '../marker-label-view';
import { getMarkerZIndex } from '../overlay-styles';
import { useAnimatedMarker, type PoseListeners } from '../use-animated-marker';
import type { RasterizeElement } from './marker-rasterizer';

const HEADING_STEP_DEGREES = 10;
/** Polylines take their array index as z-index and stay below this. */
const MARKER_BASE_Z_INDEX = 100_000;
const ICON_ANCHOR = { x: 0.5, y: 0.5 };
const LABEL_ANCHOR = { x: 0.5, y: 0 };

interface YandexMarkerProps {
  marker: MapMarker;
  poseListeners: PoseListeners;
  rasterizeElement: RasterizeElement;
  onPress?: (markerId: string) => void;
}

/**
 * Position and heading go through props, not `animatedMoveTo` and `animatedRotateTo`: any prop
 * change resets an animated placemark to its `point`, and overlapping animations overshoot on iOS.
 */
export const YandexMarker = memo(function YandexMarker({
  marker,
  poseListeners,
  rasterizeElement,
  onPress,
}: YandexMarkerProps): ReactElement {
  const { coordinate, icon, label } = useAnimatedMarker(marker, poseListeners);
  const roundedIcon = roundHeading(icon);
  const labelOffset = getLabelOffset(icon);
  const sharedProps = {
    point: coordinate,
    rasterizeElement,
    handled: onPress !== undefined,
    onPress: () => onPress?.(marker.id),
  };

  return (
    <>
      <Placemark
        {...sharedProps}
        cacheKey={JSON.stringify(roundedIcon)}
        element={<MarkerIconView icon={roundedIcon} />}
        anchor={ICON_ANCHOR}
        zIndex={MARKER_BASE_Z_INDEX + getMarkerZIndex(icon)}
      />
      {label !== undefined && (
        <Placemark
          {...sharedProps}
          cacheKey={JSON.stringify({ label, labelOffset })}
          element={<MarkerLabelView text={label} offset={labelOffset} />}
          anchor={LABEL_ANCHOR}
          zIndex={MARKER_BASE_Z_INDEX}
        />
      )}
    </>
  );
}, isEqual);

/** Limits the number of distinct vehicle bitmaps. */
function roundHeading(icon: MarkerIcon): MarkerIcon {
  if (icon.kind !== 'vehicle') {
    return icon;
  }
  const stepCount = Math.round(icon.heading / HEADING_STEP_DEGREES);
  return { ...icon, heading: (stepCount * HEADING_STEP_DEGREES) % 360 };
}

interface PlacemarkProps extends MarkerProps {
  cacheKey: string;
  element: ReactElement;
  rasterizeElement: RasterizeElement;
}

/** Keeps the previous bitmap until the one for a new `cacheKey` is ready. */
function Placemark({
  cacheKey,
  element,
  rasterizeElement,
  ...markerProps
}: PlacemarkProps): ReactElement | null {
  const [source, setSource] = useState<ImageURISource>();
  const getElement = useEffectEvent(() => element);

  useEffect(() => {
    let isCurrent = true;
    void rasterizeElement(cacheKey, getElement()).then((uri) => {
      if (isCurrent) {
        setSource({ uri });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [cacheKey, rasterizeElement]);

  // Captures are in physical pixels, which MapKit draws one to one at scale 1.
  return source ? <Marker {...markerProps} source={source} scale={1} /> : null;
}
