import { findCrossingEdges } from './polygon';

// prettier-ignore
it.each([
  ['two vertices', [[0, 0], [1, 1]], 0],
  ['a square', [[0, 0], [0, 1], [1, 1], [1, 0]], 0],
  ['a concave polygon', [[0, 0], [0, 4], [1, 1], [4, 0]], 0],
  ['a polygon with collinear edges', [[0, 0], [0, 1], [0, 2], [0, 3], [1, 1]], 0],
  ['a square with swapped vertices', [[0, 0], [1, 1], [1, 0], [0, 1]], 2],
  ['a polygon whose closing edge crosses', [[0, 0], [0, 1], [1, 0], [1, 1]], 2],
])('counts the crossing edges of %s', (_, points, expectedCount) => {
  const vertices = points.map(([lat, lon]) => ({ lat, lon }));

  expect(findCrossingEdges(vertices)).toHaveLength(expectedCount);
});
