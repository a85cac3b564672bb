import { useFocusEffect } from '@react-navigation/native';
import { millisecondsInSecond } from 'date-fns/constants';
import clamp from 'lodash/clamp';
import { useCallback, useEffect, useState } from 'react';

import type { TripDetail } from '@/types/api';
import { createObservable, type Observable } from '@/utils/observable';

import { getOffsetS } from './path';

export const PLAYBACK_RATES = [1, 4, 16, 60];
const DEFAULT_RATE = 16;
/** Frames stop while the app is in the background; playback resumes where it was. */
const MAX_FRAME_INTERVAL_MS = 250;

export interface Playback {
  /** Seconds since the trip's start. It changes on every frame, so it is not React state. */
  offset: Observable<number>;
  durationS: number;
  isPlaying: boolean;
  rate: number;
  setRate: (rate: number) => void;
  startPlayback: () => void;
  pausePlayback: () => void;
  seekTo: (offsetS: number) => void;
}

export function usePlayback(trip: TripDetail, initialTime = trip.start): Playback {
  // `trip.durationS` is rounded, so the last fix can lie just after it.
  const durationS = Math.max(trip.durationS, trip.path[trip.path.length - 1].offsetS);
  const [offset] = useState(() =>
    createObservable(clamp(getOffsetS(trip, initialTime), 0, durationS)),
  );
  const [isPlaying, setIsPlaying] = useState(false);
  const [rate, setRate] = useState(DEFAULT_RATE);

  useEffect(() => {
    if (!isPlaying) return undefined;
    let previousTimeMs = performance.now();
    let frameId = requestAnimationFrame(function advanceOffset() {
      const timeMs = performance.now();
      const elapsedMs = Math.min(timeMs - previousTimeMs, MAX_FRAME_INTERVAL_MS);
      previousTimeMs = timeMs;
      offset.set(Math.min(offset.get() + (elapsedMs / millisecondsInSecond) * rate, durationS));
      if (offset.get() < durationS) frameId = requestAnimationFrame(advanceOffset);
      else setIsPlaying(false);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, rate, durationS, offset]);

  const pausePlayback = useCallback(() => setIsPlaying(false), []);
  // The cleanup runs when another screen covers this one.
  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));

  function startPlayback(): void {
    if (offset.get() >= durationS) offset.set(0);
    setIsPlaying(true);
  }

  function seekTo(offsetS: number): void {
    offset.set(clamp(offsetS, 0, durationS));
  }

  return { offset, durationS, isPlaying, rate, setRate, startPlayback, pausePlayback, seekTo };
}

/** Calls `listener` after each render and each change of `offset`, without causing a render. */
export function useOffsetListener(
  offset: Observable<number>,
  listener: (offsetS: number) => void,
): void {
  useEffect(() => {
    const notifyListener = () => listener(offset.get());
    notifyListener();
    return offset.subscribe(notifyListener);
  });
}
