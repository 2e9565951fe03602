import { projectToWorld, WORLD_SIZE_PX } from '@saltbush/core/geo/mercator';
import { expect, test } from 'vitest';
import { resolveCamera } from './camera';
import { computeScaleBar } from './scale';

const SIZE = { width: 400, height: 800 };
const INSETS = { top: 100, right: 0, bottom: 400, left: 0 };

function projectToScreen(point, camera) {
  const [world, center] = [projectToWorld(point), projectToWorld(camera.center)];
  const scale = WORLD_SIZE_PX * 2 ** camera.zoom;
  return [
    Math.round((world.x - center.x) * scale + SIZE.width / 2),
    Math.round((world.y - center.y) * scale + SIZE.height / 2),
  ];
}

test('centres a point between the top inset and the sheet', () => {
  const center = { lat: -31.9, lon: 138.4 };
  expect(projectToScreen(center, resolveCamera({ center, zoom: 12 }, SIZE, INSETS, null))).toEqual([
    200, 250,
  ]);
});

test('puts a heading-up position 72% of the way down the uncovered area', () => {
  const target = { center: { lat: -31.9, lon: 138.4 }, bearingDeg: 0, isTracking: true };
  expect(projectToScreen(target.center, resolveCamera(target, SIZE, INSETS, null))).toEqual([200, 316]);
});

test('fits a tall bbox 36 points inside the uncovered area', () => {
  const camera = resolveCamera({ bbox: [138, -35, 139, -26] }, SIZE, INSETS, null);
  expect(projectToScreen({ lat: -26, lon: 138.5 }, camera)).toEqual([200, 136]);
  expect(projectToScreen({ lat: -35, lon: 138.5 }, camera)).toEqual([200, 364]);
});

test('fits a bbox of zero size at maxZoom', () => {
  expect(resolveCamera({ bbox: [138, -30, 138, -30], maxZoom: 13 }, SIZE, INSETS, null).zoom).toBe(13);
});

test('draws 2 km as 60 points at zoom 11 and latitude -30', () => {
  expect(computeScaleBar(-30, 11, 72)).toEqual({ label: '2 km', widthPx: 60 });
});
