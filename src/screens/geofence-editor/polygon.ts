import type { Coordinate } from '@/types/map';

export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 100;

type Edge = [Coordinate, Coordinate];

/** Returns 1 or -1 for the side of `edge` that `point` is on, or 0 if they are collinear. */
function getOrientation([start, end]: Edge, point: Coordinate): number {
  return Math.sign(
    (end.lon - start.lon) * (point.lat - start.lat) -
      (end.lat - start.lat) * (point.lon - start.lon),
  );
}

function isAcrossLine([start, end]: Edge, line: Edge): boolean {
  return getOrientation(line, start) * getOrientation(line, end) < 0;
}

/**
 * Returns the edges of the closed polygon that cross another edge. Like the server, it treats
 * longitude and latitude as a plane. Edges that only touch are left to the server's validation.
 */
export function findCrossingEdges(vertices: readonly Coordinate[]): Edge[] {
  const edges = vertices.map((vertex, index): Edge => [
    vertex,
    vertices[(index + 1) % vertices.length],
  ]);
  return edges.filter((edge) =>
    edges.some((otherEdge) => isAcrossLine(edge, otherEdge) && isAcrossLine(otherEdge, edge)),
  );
}
