import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useAppTheme } from '@/hooks/use-app-theme';

const MAX_CACHED_IMAGE_COUNT = 600;
/** Captures run on the UI thread, so only this many views are mounted for capture at a time. */
const MAX_CONCURRENT_CAPTURE_COUNT = 12;
const CAPTURE_OPTIONS = { result: 'data-uri', useRenderInContext: true } as const;

/** Resolves with a PNG data URI of `element`. Equal `cacheKey` values share one capture. */
export type RasterizeElement = (cacheKey: string, element: ReactElement) => Promise<string>;

interface CaptureJob {
  key: string;
  element: ReactElement;
  onCapture: (uri: string) => void;
}

/** A MapKit placemark shows only a bitmap, so each marker view is captured once and cached. */
export function useMarkerRasterizer(): { jobs: CaptureJob[]; rasterizeElement: RasterizeElement } {
  const [jobs, setJobs] = useState<CaptureJob[]>([]);
  const [imageCache] = useState(() => new Map<string, Promise<string>>());
  const { isDark } = useAppTheme();

  const rasterizeElement = useCallback<RasterizeElement>(
    (cacheKey, element) => {
      const key = `${isDark ? 'dark' : 'light'}:${cacheKey}`;
      const image =
        imageCache.get(key) ??
        new Promise<string>((resolve) => {
          const onCapture = (uri: string): void => {
            setJobs((currentJobs) => currentJobs.filter((job) => job.key !== key));
            resolve(uri);
          };
          setJobs((currentJobs) => [...currentJobs, { key, element, onCapture }]);
        });
      // A Map iterates in insertion order, so its first key is the least recently used.
      imageCache.delete(key);
      imageCache.set(key, image);
      if (imageCache.size > MAX_CACHED_IMAGE_COUNT) {
        const [oldestKey] = imageCache.keys();
        imageCache.delete(oldestKey);
      }
      return image;
    },
    [imageCache, isDark],
  );

  return { jobs, rasterizeElement };
}

interface CaptureLayerProps {
  jobs: CaptureJob[];
  onError: (error: Error) => void;
}

/** Mounts the views that wait for capture, outside the visible area. */
export function CaptureLayer({ jobs, onError }: CaptureLayerProps): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      {jobs.slice(0, MAX_CONCURRENT_CAPTURE_COUNT).map((job) => (
        <CaptureView key={job.key} job={job} onError={onError} />
      ))}
    </View>
  );
}

interface CaptureViewProps {
  job: CaptureJob;
  onError: (error: Error) => void;
}

function CaptureView({ job, onError }: CaptureViewProps): ReactElement {
  const viewRef = useRef<View>(null);
  const isScheduledRef = useRef(false);

  function captureView(): void {
    if (!viewRef.current) return;
    captureRef(viewRef, CAPTURE_OPTIONS).then(job.onCapture, (error: Error) => {
      // Unmounting the view fails its pending capture.
      if (viewRef.current) onError(error);
    });
  }

  function scheduleCapture(): void {
    // The layout event repeats whenever a finished job's view is removed.
    if (isScheduledRef.current) return;
    isScheduledRef.current = true;
    // The first event can precede the native mount.
    requestAnimationFrame(captureView);
  }

  return (
    <View ref={viewRef} testID="marker-capture" collapsable={false} onLayout={scheduleCapture}>
      {job.element}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', bottom: '100%', alignItems: 'flex-start', pointerEvents: 'none' },
});
