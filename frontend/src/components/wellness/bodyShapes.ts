import { isBodyRegion, sum, type BodyRegion, type BodySide } from '@fifthset/domain';

/** The drawing's size. Its origin is on the midline, above the head. */
export const BODY = { width: 272, height: 492 };

type Point = readonly [x: number, y: number];

/** A part of one half of the figure, and its corners. One without a name is only drawn. */
type Part = [name: string, corners: string];

const EITHER_SIDE: Part[] = [
  ['shoulder', '36,78 54,79 66,95 67,122 53,118 44,101'],
  ['', '44,110 53,121 67,125 73,146 73,161 55,167 46,140'],
  ['elbow', '55,169 74,163 80,182 61,189'],
  ['', '62,191 81,184 90,204 97,232 84,237 69,213'],
  ['wrist', '84,239 98,234 103,249 89,254'],
  [
    'fingers',
    '89,256 104,251 115,254 127,265 123,269 112,263 125,290 120,293 111,277 117,298 111,299 105,280 108,299 102,299 99,281 98,294 93,293 91,274',
  ],
  ['knee', '14,325 39,325 40,342 38,358 16,358 13,342'],
  ['ankle', '20,434 35,434 38,454 18,454'],
];

const PARTS: Record<BodySide, Part[]> = {
  front: [
    ['head', '0,2 13,3 21,15 21,37 13,55 0,59'],
    ['', '0,62 11,57 12,69 33,78 16,80 0,82'],
    ['chest', '1,85 18,82 35,81 42,104 39,128 20,135 1,132'],
    ['abdomen', '0,135 20,138 38,131 32,162 34,186 19,201 0,213'],
    ['hip', '35,188 42,208 45,233 25,241 2,247 2,215 20,204'],
    ['thigh', '4,249 25,244 45,236 48,266 43,304 39,323 14,323 7,288'],
    ['shin', '16,360 38,360 42,385 37,416 35,432 20,432 15,388'],
    ['foot', '18,456 37,456 48,479 46,488 17,488 17,474'],
    ...EITHER_SIDE,
  ],
  back: [
    ['', '0,2 13,3 21,15 21,36 14,48 0,49'],
    ['neck', '0,52 12,50 12,66 33,77 16,80 0,82'],
    ['upper_back', '1,85 18,82 35,81 42,104 39,132 33,156 16,152 1,146'],
    ['lower_back', '1,149 16,155 32,159 32,174 35,192 18,195 1,202'],
    ['glute', '1,205 18,198 36,195 44,216 45,240 26,252 1,248'],
    ['hamstring', '4,251 26,255 45,243 48,268 43,304 39,323 14,323 7,288'],
    ['calf', '16,360 38,360 46,384 36,412 34,432 21,432 19,412 11,388'],
    ['foot', '19,456 37,456 42,474 40,488 17,488 16,474'],
    ...EITHER_SIDE,
  ],
};

/** Where volleyball hurts most often. These win a tap that lands between them and a neighbour. */
const COMMON = /shoulder|fingers|lower_back|knee|ankle/;
const COMMON_ADVANTAGE = 10;
const REACH = 56;
const CORNER_RADIUS = 9;

interface BodyShape {
  path: string;
  centre: Point;
  region: BodyRegion | null;
}

function towards([x, y]: Point, [toX, toY]: Point): string {
  const share = Math.min(0.5, CORNER_RADIUS / Math.hypot(toX - x, toY - y));
  return `${(x + (toX - x) * share).toFixed(1)},${(y + (toY - y) * share).toFixed(1)}`;
}

function shapeOf(corners: readonly Point[], names: string[]): BodyShape {
  const curves = corners.map((corner, index) => {
    const [before = corner, after = corner] = [corners.at(index - 1), corners[(index + 1) % corners.length]];
    return `${towards(corner, before)} Q${corner.join()} ${towards(corner, after)}`;
  });
  const mean = (axis: 0 | 1): number => sum(corners.map((corner) => corner[axis])) / corners.length;
  return { path: `M${curves.join(' L')} Z`, centre: [mean(0), mean(1)], region: names.find(isBodyRegion) ?? null };
}

/** The athlete's sides, from the viewer's left to right. Face to face they are swapped. */
export const SIDES_AS_SEEN = { front: ['right', 'left'], back: ['left', 'right'] } as const;

function shapesOf(side: BodySide): BodyShape[] {
  return PARTS[side].flatMap(([part, written]) => {
    const corners = written.split(' ').map((pair): Point => [parseInt(pair), Number(pair.split(',')[1])]);
    const mirrored = corners.map(([x, y]): Point => [-x, y]);
    if (corners[0]?.[0] === 0) return shapeOf([...corners, ...mirrored.slice(1, -1).reverse()], [part]);
    return [mirrored, corners].map((half, index) => shapeOf(half, [part, `${part}_${SIDES_AS_SEEN[side][index]}`]));
  });
}

export const BODY_SHAPES: Record<BodySide, BodyShape[]> = { front: shapesOf('front'), back: shapesOf('back') };

/** The region nearest to a point of the drawing, so that a joint is as easy to hit as a thumb is wide. */
export function regionNear(side: BodySide, [x, y]: Point): BodyRegion | null {
  let nearest: { region: BodyRegion | null; distance: number } = { region: null, distance: REACH };
  for (const { region, centre } of BODY_SHAPES[side]) {
    if (!region) continue;
    const distance = Math.hypot(centre[0] - x, centre[1] - y) - (COMMON.test(region) ? COMMON_ADVANTAGE : 0);
    if (distance < nearest.distance) nearest = { region, distance };
  }
  return nearest.region;
}
