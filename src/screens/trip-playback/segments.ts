import { secondsInHour } from 'date-fns/constants';

import type { Tone } from '@/constants/theme';
import type { DistanceUnit, PathPoint } from '@/types/api';
import type { Formatters } from '@/utils/formatters';

/** Ascending. Each unit has its own round limits, in km/h or mph. */
export const SPEED_BANDS: { tone: Tone; minSpeed: Record<DistanceUnit, number> }[] = [
  { tone: 'blue', minSpeed: { km: 0, mi: 0 } },
  { tone: 'green', minSpeed: { km: 30, mi: 20 } },
  { tone: 'amber', minSpeed: { km: 60, mi: 40 } },
  { tone: 'red', minSpeed: { km: 90, mi: 60 } },
];

const MIN_SEGMENT_DURATION_S = 30;
/** Each segment is a polyline on the map, so a long trip gets longer segments. */
const MAX_SEGMENT_COUNT = 200;

type Units = Pick<Formatters, 'distanceUnit' | 'convertFromKm'>;

export interface Segment {
  /** Includes the points that it shares with its neighbours. */
  points: PathPoint[];
  startOffsetS: number;
  endOffsetS: number;
  distanceKm: number;
  averageSpeedKmh: number;
  tone: Tone;
}

function getAverageSpeedKmh(start: PathPoint, end: PathPoint): number {
  return ((end.distanceKm - start.distanceKm) / (end.offsetS - start.offsetS)) * secondsInHour;
}

/** Compares the speed as it is displayed, so a row's color always agrees with the legend. */
function getSpeedTone(start: PathPoint, end: PathPoint, units: Units): Tone {
  const speed = Math.round(units.convertFromKm(getAverageSpeedKmh(start, end)));
  const band = SPEED_BANDS.findLast(({ minSpeed }) => speed >= minSpeed[units.distanceUnit]);
  return (band ?? SPEED_BANDS[0]).tone;
}

function createSegment(points: PathPoint[], units: Units): Segment {
  const start = points[0];
  const end = points[points.length - 1];
  return {
    points,
    startOffsetS: start.offsetS,
    endOffsetS: end.offsetS,
    distanceKm: end.distanceKm - start.distanceKm,
    averageSpeedKmh: getAverageSpeedKmh(start, end),
    tone: getSpeedTone(start, end, units),
  };
}

function splitAtBandChanges(path: PathPoint[], units: Units): PathPoint[][] {
  const lastIndex = path.length - 1;
  const minDurationS = Math.max(
    MIN_SEGMENT_DURATION_S,
    path[lastIndex].offsetS / MAX_SEGMENT_COUNT,
  );
  const hasBandChangeAt = (index: number) =>
    getSpeedTone(path[index - 1], path[index], units) !==
    getSpeedTone(path[index], path[index + 1], units);

  const slices: PathPoint[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= lastIndex; index++) {
    const isLongEnough = path[index].offsetS - path[startIndex].offsetS >= minDurationS;
    if (index === lastIndex || (isLongEnough && hasBandChangeAt(index))) {
      slices.push(path.slice(startIndex, index + 1));
      startIndex = index;
    }
  }
  return slices;
}

/** Divides `path` by speed band. Neighbouring segments differ in tone and leave no gap. */
export function buildSegments(path: PathPoint[], units: Units): Segment[] {
  const segments: Segment[] = [];
  for (const points of splitAtBandChanges(path, units)) {
    const segment = createSegment(points, units);
    const previous = segments.at(-1);
    if (previous?.tone === segment.tone) {
      segments[segments.length - 1] = createSegment(previous.points.concat(points.slice(1)), units);
    } else {
      segments.push(segment);
    }
  }
  return segments;
}
