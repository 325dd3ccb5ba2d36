import { z } from 'zod/v3';

import { catalog } from '@/catalog/catalog';
import { AREAS, CAUTIONS } from '@/types/catalog';
import { buildTestTimeline, createExercise, listTexts } from '@dev/testing/scriptFixtures';

const sentenceSchema = z.string().regex(/^[A-Z].+\.$/);
const amountSchema = z.number().int().min(1).max(60);

const exerciseSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  name: z.string().min(1).max(24),
  areas: z.array(z.enum(AREAS)).nonempty(),
  mode: z.enum(['reps', 'hold']),
  baseAmount: amountSchema,
  minAmount: amountSchema,
  maxAmount: amountSchema,
  difficulty: z.number().int().min(1).max(5),
  position: z.enum(['supine', 'sideLying', 'prone', 'allFours', 'seated']),
  sides: z.union([z.literal(1), z.literal(2)]),
  isAlternating: z.boolean(),
  secondsPerRep: z.union([z.literal(3), z.literal(6)]).optional(),
  spine: z.enum(['neutral', 'flexion', 'extension', 'flexionExtension', 'rotation', 'lateral']),
  role: z.enum(['warmUp', 'main', 'coolDown']),
  cautions: z.array(z.enum(CAUTIONS)),
  progressionId: z.string().optional(),
  stepIndex: z.number().int().min(0).optional(),
  steps: z.array(sentenceSchema).min(3).max(4),
  breathing: sentenceSchema,
  easierVersion: sentenceSchema,
  demoVideoKey: z.string(),
  cueAudioKey: z.string(),
});

const { exercises } = catalog;

const progressionIds = [...new Set(exercises.flatMap(({ progressionId }) => progressionId ?? []))];

function findExerciseIds(predicate) {
  return exercises.filter(predicate).map(({ id }) => id);
}

describe('exercises', () => {
  test('every entry matches the Exercise type and the text limits', () => {
    expect(z.array(exerciseSchema).safeParse(exercises).error?.issues).toBeUndefined();
  });

  test('there are 98', () => {
    expect(exercises).toHaveLength(98);
  });

  test.each(['id', 'name'])('each has its own %s', (field) => {
    expect(new Set(exercises.map((exercise) => exercise[field])).size).toBe(exercises.length);
  });

  test('media keys derive from the id', () => {
    for (const exercise of exercises) {
      expect(exercise).toMatchObject({
        demoVideoKey: `${exercise.id}.mp4`,
        cueAudioKey: `${exercise.id}.cue.mp3`,
      });
    }
  });

  test('baseAmount lies strictly between minAmount and maxAmount', () => {
    expect(
      findExerciseIds(
        ({ minAmount, baseAmount, maxAmount }) =>
          baseAmount <= minAmount || baseAmount >= maxAmount,
      ),
    ).toEqual([]);
  });

  test('exactly the counted moves have a tempo', () => {
    expect(
      findExerciseIds(
        ({ mode, secondsPerRep }) => (mode === 'reps') !== (secondsPerRep !== undefined),
      ),
    ).toEqual([]);
  });

  test('an alternating move is counted and has two sides', () => {
    expect(
      findExerciseIds(
        ({ isAlternating, mode, sides }) => isAlternating && (mode !== 'reps' || sides !== 2),
      ),
    ).toEqual([]);
  });

  test('repetitions stay at or below 20, the highest count with a single clip', () => {
    expect(findExerciseIds(({ mode, maxAmount }) => mode === 'reps' && maxAmount > 20)).toEqual([]);
  });

  test('no text names the left or right side, because the second side is mirrored', () => {
    expect(
      findExerciseIds(({ steps, breathing, easierVersion }) =>
        /\b(left|right(?! angle))\b/i.test([...steps, breathing, easierVersion].join(' ')),
      ),
    ).toEqual([]);
  });

  test.each([
    'cat-cow',
    'pelvic-curl',
    'roll-up',
    'book-opening',
    'spine-stretch-forward',
    'mermaid',
  ])('%s is timed, and the coach says to keep flowing', (exerciseId) => {
    const timeline = buildTestTimeline([createExercise(exerciseId)]);

    expect(listTexts(timeline, 'amount')[0]).toMatch(/seconds.*, keep flowing/);
  });

  test.each(AREAS)('%s has a warm-up, a main move and a cool-down for a beginner', (area) => {
    const pool = exercises.filter(
      ({ areas, difficulty }) => areas.includes(area) && difficulty <= 2,
    );
    expect(new Set(pool.map(({ role }) => role))).toEqual(new Set(['warmUp', 'main', 'coolDown']));
  });
});

describe('cautions', () => {
  test.each(['flexion', 'flexionExtension', 'rotation'])(
    'every move with spine %s has the bones caution',
    (spineAction) => {
      expect(
        findExerciseIds(
          ({ spine, cautions }) => spine === spineAction && !cautions.includes('bones'),
        ),
      ).toEqual([]);
    },
  );

  test('every move on all fours has the knees caution', () => {
    expect(
      findExerciseIds(
        ({ position, cautions }) => position === 'allFours' && !cautions.includes('knees'),
      ),
    ).toEqual([]);
  });
});

describe('progressions', () => {
  function listSteps(progressionId) {
    return exercises
      .filter((exercise) => exercise.progressionId === progressionId)
      .toSorted((first, second) => first.stepIndex - second.stepIndex);
  }

  test('exactly the main moves belong to one', () => {
    expect(
      findExerciseIds(
        ({ role, progressionId }) => (role === 'main') !== (progressionId !== undefined),
      ),
    ).toEqual([]);
  });

  test.each(progressionIds)('the steps of %s count from 0 without a gap', (progressionId) => {
    const stepIndexes = listSteps(progressionId).map(({ stepIndex }) => stepIndex);
    expect(stepIndexes).toEqual([...stepIndexes.keys()]);
  });

  test.each(progressionIds)('the difficulty never falls along %s', (progressionId) => {
    const difficulties = listSteps(progressionId).map(({ difficulty }) => difficulty);
    expect(difficulties).toEqual(difficulties.toSorted());
  });
});
