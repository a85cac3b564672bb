import { projectToScreen, projectToWorld, unprojectFromScreen } from './projection';

it('projects to Web Mercator', () => {
  expect(projectToWorld({ lat: 66.51326, lon: 90 }, 2)).toEqual({ x: 768, y: expect.closeTo(256) });
});

it('converts a screen point to a coordinate and back', () => {
  const viewport = { center: { lat: 43.65, lon: -79.38 }, zoom: 15, width: 400, height: 800 };

  const point = projectToScreen(unprojectFromScreen({ x: 30, y: 700 }, viewport), viewport);

  expect(point).toEqual({ x: expect.closeTo(30), y: expect.closeTo(700) });
});
