import bodyBounds from '@/catalog/bodyBounds.json';

import { getPictureLayout, getTrimmedAspectRatio, includeMat } from '../pictureLayout';

const BOXES = [
  { width: 390, height: 366 },
  { width: 390, height: 230 },
  { width: 320, height: 120 },
  { width: 524, height: 390 },
  { width: 820, height: 448 },
];
const TOLERANCE = 0.001;
const SEATED = { left: 0.35, top: 0.1, right: 0.65, bottom: 0.8 };
const LYING = { left: 0.05, top: 0.35, right: 0.95, bottom: 0.7 };

function listExerciseIdsWhere(box, predicate) {
  return Object.entries(bodyBounds)
    .filter(([, body]) => predicate(getPictureLayout(box, includeMat(body)), body))
    .map(([exerciseId]) => exerciseId);
}

describe.each(BOXES)('in a box of $width x $height', (box) => {
  it('crops no body', () => {
    const croppedIds = listExerciseIdsWhere(box, ({ frame, picture }, body) =>
      [
        picture.left + body.left * picture.width,
        picture.top + body.top * picture.height,
        frame.width - picture.left - body.right * picture.width,
        frame.height - picture.top - body.bottom * picture.height,
      ].some((margin) => margin < -TOLERANCE),
    );

    expect(croppedIds).toEqual([]);
  });

  it('ends no mat short of a side of its frame', () => {
    const shortIds = listExerciseIdsWhere(
      box,
      ({ frame, picture }) =>
        picture.left > TOLERANCE || picture.left + picture.width < frame.width - TOLERANCE,
    );

    expect(shortIds).toEqual([]);
  });
});

describe('getPictureLayout', () => {
  it('enlarges a narrow body in a tall box', () => {
    expect(getPictureLayout({ width: 390, height: 366 }, SEATED).picture.width).toBeGreaterThan(
      500,
    );
  });

  it('spans a low box with a lying body', () => {
    expect(getPictureLayout({ width: 390, height: 140 }, LYING).isInset).toBe(false);
  });

  it('insets a seated body in the same box', () => {
    expect(getPictureLayout({ width: 390, height: 140 }, SEATED).isInset).toBe(true);
  });
});

describe('getTrimmedAspectRatio', () => {
  it.each([320, 390, 820])('gives a box of width %i that every move spans', (width) => {
    const insetMoves = Object.entries(bodyBounds).filter(([, bounds]) => {
      const box = { width, height: width / getTrimmedAspectRatio(bounds) };
      return getPictureLayout(box, includeMat(bounds)).isInset;
    });

    expect(insetMoves).toEqual([]);
  });
});
