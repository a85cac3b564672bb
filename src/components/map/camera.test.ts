import { getCircleCorners, resolveCamera } from './camera';
import { projectToScreen } from './projection';

const SIZE = { width: 400, height: 800 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const SHEET_PADDING = { ...NO_PADDING, top: 100, bottom: 400 };
const TORONTO = { lat: 43.65, lon: -79.38 };

describe('resolveCamera', () => {
  it('centers the target between the header and the sheet', () => {
    const camera = resolveCamera({ center: TORONTO, zoom: 14 }, SIZE, SHEET_PADDING);

    expect(projectToScreen(TORONTO, { ...camera, ...SIZE }).y).toBeCloseTo(250);
  });

  it('fits coordinates inside the padding with a margin', () => {
    const coordinates = [{ lat: 43.75, lon: -79.38 }, TORONTO];

    const viewport = { ...resolveCamera({ coordinates }, SIZE, SHEET_PADDING), ...SIZE };

    expect(projectToScreen(coordinates[0], viewport).y).toBeCloseTo(140);
    expect(projectToScreen(coordinates[1], viewport).y).toBeCloseTo(360);
  });

  it.each([
    ['one coordinate', [TORONTO], 16],
    ['no coordinates', [], 2],
  ])('has a finite zoom for %s', (_name, coordinates, expectedZoom) => {
    expect(resolveCamera({ coordinates }, SIZE, NO_PADDING).zoom).toBe(expectedZoom);
  });
});

it('bounds a circle by its radius', () => {
  const corners = getCircleCorners({ lat: 52, lon: 13 }, 111.2);

  expect(corners.map(({ lat }) => lat.toFixed(4))).toEqual(['52.0010', '51.9990']);
});
