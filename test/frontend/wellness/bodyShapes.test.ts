import { expect, test } from 'vitest';
import { BODY_REGIONS } from '@fifthset/domain';
import { BODY_SHAPES, regionNear } from '@fifthset/frontend/src/components/wellness/bodyShapes';

test.each(['front', 'back'] as const)('every region of the %s is drawn, and a tap on it picks it', (side) => {
  const shapes = BODY_SHAPES[side].filter(({ region }) => region);
  expect(new Set(shapes.map(({ region }) => region))).toEqual(new Set(BODY_REGIONS[side]));
  expect(shapes.map(({ centre }) => regionNear(side, centre))).toEqual(shapes.map(({ region }) => region));
});

test('left and right are the athlete’s own', () => {
  expect([regionNear('front', [26, 340]), regionNear('back', [26, 340])]).toEqual(['knee_left', 'knee_right']);
});

test('a tap beside a joint picks it, and one far from the body picks nothing', () => {
  expect([regionNear('front', [60, 430]), regionNear('front', [125, 20])]).toEqual(['ankle_left', null]);
});
