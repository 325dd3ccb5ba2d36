import { catalog } from '@/catalog/catalog';
import { isBundledClip } from '@/catalog/coachCatalog';
import { FRAME_SECONDS } from '@/engines/track/mp3';
import { COACH_VOICES } from '@/types/coach';
import { playProgramme } from '@dev/testing/playProgramme';
import { AREA_SETS, createUser } from '@dev/testing/programmeFixtures';
import {
  buildTestTimeline,
  listCuesIn,
  listTexts,
  listWorkSegments,
} from '@dev/testing/scriptFixtures';
import { addToHistory, createScriptSample, listSampleWorkouts } from '@dev/testing/scriptSample';

const BYTES_PER_SECOND = 6000;
/** Numbers, units, sides and breaths may repeat without limit. */
const REPEATABLE_KINDS = ['count', 'amount', 'side', 'breath', 'tone'];

const sample = createScriptSample();

function sum(values) {
  return values.reduce((total, value) => total + value, 0);
}

function getClipsSeconds(clipIds, voice) {
  return sum(clipIds.map((clipId) => catalog.coach.getClipSeconds(clipId, voice)));
}

function getLongestQuietSeconds(timeline, segment) {
  const cues = listCuesIn(timeline, segment).filter(({ kind }) => kind !== 'count');
  const quietStarts = [segment.startSeconds, ...cues.map(({ endSeconds }) => endSeconds)];
  return Math.max(
    ...quietStarts.map((start, index) => (cues[index]?.startSeconds ?? segment.endSeconds) - start),
  );
}

function getHighestUseCount({ cues }) {
  const texts = cues.filter(({ kind }) => !REPEATABLE_KINDS.includes(kind)).map(({ text }) => text);
  return Math.max(...texts.map((text) => texts.filter((other) => other === text).length));
}

/** Returns the share of the second's tips and encouragement that the first lacks at that moment. */
function getChangedShare(first, second) {
  const [before, after] = [first, second].map(({ cues }) =>
    cues.filter(({ kind }) => kind === 'tip' || kind === 'encouragement'),
  );
  const isUnchanged = (cue) =>
    before.some(
      ({ text, startSeconds }) =>
        text === cue.text && Math.abs(startSeconds - cue.startSeconds) < 3,
    );
  return 1 - after.filter(isUnchanged).length / after.length;
}

test('the sample has hundreds of workouts and most of the exercises', () => {
  const exerciseIds = new Set(
    sample.flatMap(({ exercises }) => exercises.map(({ exerciseId }) => exerciseId)),
  );

  expect(sample.length).toBeGreaterThan(200);
  expect(exerciseIds.size).toBeGreaterThan(0.75 * catalog.exercises.length);
});

describe.each(COACH_VOICES)('full coaching in the %s voice', (voice) => {
  const timelines = sample.map((workout) =>
    buildTestTimeline(workout.exercises, { ...workout, voice }),
  );
  const listFaultyIds = (isFaulty) =>
    timelines.flatMap((timeline) =>
      timeline.segments
        .filter((segment) => segment.item && isFaulty(segment, listCuesIn(timeline, segment)))
        .map(({ item }) => item.exercise.id),
    );

  test('every counted set has a breath cue and a form tip', () => {
    const isFaulty = ({ kind, item }, cues) =>
      kind === 'work' &&
      item.exercise.mode === 'reps' &&
      !['breath', 'tip'].every((expected) => cues.some((cue) => cue.kind === expected));

    expect(listFaultyIds(isFaulty)).toEqual([]);
  });

  test('every two-sided exercise says left or right before each side', () => {
    const isFaulty = ({ kind, item, sideNumber }, cues) =>
      kind !== 'work' &&
      item.exercise.sides === 2 &&
      !cues.some(
        ({ text }) => text === catalog.coach.getTexts(item.exercise.id).sideCues[sideNumber - 1],
      );

    expect(listFaultyIds(isFaulty)).toEqual([]);
  });

  test('every introduction has its name, set-up and amount', () => {
    const isFaulty = ({ kind }, cues) =>
      kind === 'introduction' &&
      !['name', 'setUp', 'amount'].every((expected) => cues.some((cue) => cue.kind === expected));

    expect(listFaultyIds(isFaulty)).toEqual([]);
  });

  test('every workout opens with its length', () => {
    expect(timelines.filter(({ cues }) => !cues[0].clipIds.includes('minutes'))).toHaveLength(0);
  });

  test('no set has more than 12 s of only numbers and silence', () => {
    const quietSeconds = timelines.flatMap((timeline) =>
      listWorkSegments(timeline).map((segment) => getLongestQuietSeconds(timeline, segment)),
    );

    expect(Math.max(...quietSeconds)).toBeLessThanOrEqual(12);
  });

  test('speech takes at most 60% of a track', () => {
    const shares = timelines.map(
      ({ cues, durationSeconds }) =>
        getClipsSeconds(
          cues.flatMap(({ clipIds }) => clipIds),
          voice,
        ) / durationSeconds,
    );

    expect(Math.max(...shares)).toBeLessThanOrEqual(0.6);
  });

  test('no phrase is used more than five times in a workout', () => {
    expect(Math.max(...timelines.map(getHighestUseCount))).toBeLessThanOrEqual(5);
  });

  test('at least half of the tips and encouragement differ when she repeats a workout', () => {
    const shares = sample.map(({ exercises, history, opening }, index) =>
      getChangedShare(
        timelines[index],
        buildTestTimeline(exercises, { voice, opening, history: addToHistory(history, exercises) }),
      ),
    );

    expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.5);
  });

  test('every cue ends a frame before the next one, and before its segment ends', () => {
    const isFaulty = (segment, cues) =>
      cues.some(({ startSeconds, clipIds }, index) => {
        const limitSeconds = cues[index + 1]?.startSeconds ?? segment.endSeconds;
        return startSeconds + getClipsSeconds(clipIds, voice) + FRAME_SECONDS > limitSeconds;
      });

    expect(listFaultyIds(isFaulty)).toEqual([]);
  });

  test('a workout has at most two facts from her history', () => {
    expect(Math.max(...timelines.map((timeline) => listTexts(timeline, 'history').length))).toBe(2);
  });

  test('a first 15-minute workout downloads at most 1.4 MB of clips', () => {
    const byteCounts = AREA_SETS.map((areas) => {
      const [workout] = listSampleWorkouts(
        playProgramme(createUser({ areas, sessionMinutes: 15 }), [], 1).states,
      );
      const { clipIds } = buildTestTimeline(workout.exercises, { ...workout, voice });
      return (
        BYTES_PER_SECOND *
        getClipsSeconds(
          clipIds.filter((clipId) => !isBundledClip(clipId)),
          voice,
        )
      );
    });

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1_400_000);
  });
});

test('the same request gives the same timeline', () => {
  const workout = sample.at(-1);

  expect(buildTestTimeline(workout.exercises, workout)).toEqual(
    buildTestTimeline(workout.exercises, workout),
  );
});
