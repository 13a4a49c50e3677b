import { offsetPosition } from '@carrel/common/rules/grid';
import { expect, test } from 'vitest';
import { frameCircle, moveCamera, toViewPoint } from '../../dev/app/map/camera';
import { clusterMarkers } from '../../dev/app/map/clusterMarkers';
import { projectPosition } from '../../dev/app/map/tiles';

const OSLO = { lat: 59.91, lng: 10.75 };
const VIEW_SIZE = { width: 400, height: 600 };
const camera = frameCircle(projectPosition(OSLO), 5, VIEW_SIZE);

test('a framed circle touches the nearer edges of the view', () => {
  const { x } = toViewPoint(camera, projectPosition(offsetPosition(OSLO, 0, 5)));
  expect(x).toBeCloseTo(200, 0);
});

test('zooming keeps the point under the pointer in place', () => {
  const worldPoint = projectPosition(offsetPosition(OSLO, 2, 3));
  const before = toViewPoint(camera, worldPoint);
  const after = toViewPoint(moveCamera(camera, 2, before), worldPoint);
  expect(after).toEqual({ x: expect.closeTo(before.x), y: expect.closeTo(before.y) });
});

test('a view continues across the date line', () => {
  const taveuni = { lat: -16.8, lng: 179.99 };
  const dateLineCamera = frameCircle(projectPosition(taveuni), 5, VIEW_SIZE);
  const { x } = toViewPoint(dateLineCamera, projectPosition(offsetPosition(taveuni, 0, 2.5)));
  expect(x).toBeCloseTo(100, 0);
});

test.each([
  { zoomFactor: 1, expectedSizes: [2, 1] },
  { zoomFactor: 8, expectedSizes: [1, 1, 1] },
])(
  'at $zoomFactor times the scale, clusters have sizes $expectedSizes',
  ({ zoomFactor, expectedSizes }) => {
    const markers = [0, 0.3, 3].map((eastKm) => ({ position: offsetPosition(OSLO, 0, eastKm) }));
    const clusters = clusterMarkers(markers, camera.scale * zoomFactor);
    expect(clusters.map(({ members }) => members.length)).toEqual(expectedSizes);
  },
);
