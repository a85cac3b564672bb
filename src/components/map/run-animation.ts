import { Easing } from 'react-native';

/** Shared by the camera and the markers, so that a followed marker stays still on the screen. */
export const MAP_ANIMATION_DURATION_MS = 600;

const easeInOut = Easing.inOut(Easing.quad);

/** Calls `onFrame` with an eased progress that ends at exactly 1. Returns a cancel function. */
export function runAnimation(durationMs: number, onFrame: (progress: number) => void): () => void {
  const startTime = performance.now();
  let frameId = requestAnimationFrame(function runFrame() {
    const elapsedMs = performance.now() - startTime;
    if (elapsedMs >= durationMs) {
      onFrame(1);
      return;
    }
    frameId = requestAnimationFrame(runFrame);
    onFrame(easeInOut(elapsedMs / durationMs));
  });
  return () => cancelAnimationFrame(frameId);
}
