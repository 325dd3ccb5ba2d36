import { z } from 'zod/v3';

import { catalog } from '@/catalog/catalog';
import exerciseTexts from '@/catalog/coaching/exerciseTexts.json';
import { getClipId, getSetUpClipId } from '@/engines/script/mediaKeys';
import { getCycleSeconds } from '@/engines/workout/breaths';
import { COACH_VOICES } from '@/types/coach';

const sentenceSchema = z.string().regex(/^[A-Z].+\.$/);
const textsSchema = z.strictObject({
  setUp: sentenceSchema,
  briefSetUp: sentenceSchema,
  phases: z
    .array(
      z.strictObject({
        breath: z.enum(['in', 'out']),
        seconds: z.number().positive(),
        text: sentenceSchema,
      }),
    )
    .min(2),
  tips: z.array(sentenceSchema).length(3),
  refinement: sentenceSchema,
  easierOption: sentenceSchema,
  sideCues: z.array(sentenceSchema).optional(),
  entry: sentenceSchema.optional(),
  exit: sentenceSchema.optional(),
});

const { exercises, coach } = catalog;

function findExerciseIds(predicate) {
  return exercises
    .filter((exercise) => predicate(coach.getTexts(exercise.id), exercise))
    .map(({ id }) => id);
}

function swapSides(text) {
  return text.toLowerCase().replace(/left|right/g, (side) => (side === 'left' ? 'right' : 'left'));
}

test('every entry matches the ExerciseTexts type', () => {
  expect(z.record(textsSchema).safeParse(exerciseTexts).error?.issues).toBeUndefined();
});

test('there is one entry for each exercise', () => {
  expect(Object.keys(exerciseTexts).sort()).toEqual(exercises.map(({ id }) => id).sort());
});

test('exactly the timed exercises have an exit', () => {
  expect(
    findExerciseIds(({ exit }, { mode }) => (exit !== undefined) !== (mode === 'hold')),
  ).toEqual([]);
});

test('the phases of a counted exercise last a whole number of repetitions', () => {
  expect(
    findExerciseIds(({ phases }, { secondsPerRep }) => getCycleSeconds(phases) % secondsPerRep > 0),
  ).toEqual([]);
});

test('no phase cue names the opposite breath', () => {
  const hasOppositeBreath = ({ breath, text }) =>
    (breath === 'in' ? /^(Breathe out|Out)/ : /^(Breathe in|In)/).test(text);

  expect(findExerciseIds(({ phases }) => phases.some(hasOppositeBreath))).toEqual([]);
});

test('every two-sided exercise names the left side first, as its video shows it', () => {
  expect(
    findExerciseIds(({ sideCues }, { sides }) => /left/i.test(sideCues?.[0]) !== (sides === 2)),
  ).toEqual([]);
});

test('the second side is the first one mirrored', () => {
  const isMirrored = ([first, second]) => swapSides(first) === second?.toLowerCase();

  expect(
    findExerciseIds(
      ({ sideCues }, { isAlternating }) => sideCues && !isAlternating && !isMirrored(sideCues),
    ),
  ).toEqual([]);
});

describe.each(COACH_VOICES)('in the %s voice', (voice) => {
  test('a full set-up lasts at most 10 s', () => {
    expect(
      findExerciseIds((_, exercise) => coach.getClipSeconds(getSetUpClipId(exercise), voice) > 10),
    ).toEqual([]);
  });

  test.each([
    ['briefSetUp', 4],
    ['tips', 2.2],
    ['refinement', 4.5],
    ['easierOption', 2.2],
    ['sideCues', 3.5],
    ['entry', 2.4],
    ['exit', 2],
  ])('%s lasts at most %d s', (field, maxSeconds) => {
    const texts = exercises.flatMap(({ id }) => coach.getTexts(id)[field] ?? []);

    expect(
      texts.filter((text) => coach.getClipSeconds(getClipId(text), voice) > maxSeconds),
    ).toEqual([]);
  });

  test('a phase cue of a timed exercise fits its phase', () => {
    const isTooLong = ({ text, seconds }) => coach.getClipSeconds(getClipId(text), voice) > seconds;

    expect(
      findExerciseIds(({ phases }, { mode }) => mode === 'hold' && phases.some(isTooLong)),
    ).toEqual([]);
  });
});
