import { z } from 'zod';

import type { Coordinate } from '@/types/map';

import demoCityJson from '../demo/demo-city.json';
import { buildPath } from './svg-geometry';

const positionSchema = z.tuple([z.number(), z.number()]).transform(([lon, lat]) => ({ lat, lon }));

const featureSchema = z.object({
  properties: z.object({ kind: z.string(), name: z.string().default('') }),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    z.object({ type: z.literal('LineString'), coordinates: positionSchema.array() }),
    z.object({
      type: z.literal(['Polygon', 'MultiLineString']),
      coordinates: positionSchema.array().array(),
    }),
  ]),
});

const features = featureSchema.array().parse(demoCityJson.features);

export const districts = features.flatMap(({ properties, geometry }) =>
  geometry.type === 'Point' ? [{ name: properties.name, coordinate: geometry.coordinates }] : [],
);

export const cityOrigin = districts[0].coordinate;

function getLines({ geometry }: z.infer<typeof featureSchema>): Coordinate[][] {
  switch (geometry.type) {
    case 'Point':
      return [];
    case 'LineString':
      return [geometry.coordinates];
    default:
      return geometry.coordinates;
  }
}

/** Returns one SVG path for each feature of `kind`. */
export function buildFeaturePaths(kind: string): string[] {
  return features
    .filter(({ properties }) => properties.kind === kind)
    .map((feature) =>
      getLines(feature)
        .map((line) => buildPath(line, cityOrigin))
        .join(''),
    );
}
