import { catalog } from '@/catalog/catalog';
import { COACH_VOICES } from '@/types/coach';
import { COACH_MODES } from '@/types/profile';
import {
  buildTestTimeline,
  createExercise,
  listCuesIn,
  listTexts,
  listWorkSegments,
} from '@dev/testing/scriptFixtures';

const timelinesByKey = new Map();

/** Several tests read each timeline, so it is built once. */
function getTimeline(exerciseId, amount, { voice, mode = 'full' }) {
  const key = [exerciseId, amount, voice, mode].join();
  if (!timelinesByKey.has(key)) {
    const exercises = [createExercise(exerciseId, amount, 2)];
    timelinesByKey.set(key, buildTestTimeline(exercises, { voice, mode }));
  }
  return timelinesByKey.get(key);
}

/** Returns "<exercise id> <amount>" for each amount of each exercise whose timeline has the fault. */
function listFaults(exercises, settings, hasFault) {
  return exercises.flatMap((exercise) =>
    Array.from(
      { length: exercise.maxAmount - exercise.minAmount + 1 },
      (_, index) => exercise.minAmount + index,
    )
      .filter((amount) => hasFault(getTimeline(exercise.id, amount, settings), exercise, amount))
      .map((amount) => `${exercise.id} ${amount}`),
  );
}

function countCues(timeline, segment, kind) {
  return listCuesIn(timeline, segment).filter((cue) => cue.kind === kind).length;
}

const counted = catalog.exercises.filter(({ mode }) => mode === 'reps');
const timed = catalog.exercises.filter(({ mode }) => mode === 'hold');
const twoSided = catalog.exercises.filter(({ sides }) => sides === 2);

describe.each(COACH_VOICES)('in the %s voice, at every amount', (voice) => {
  describe.each(COACH_MODES)('in %s mode', (mode) => {
    test('the introduction has the name, the set-up and the amount', () => {
      const kinds = mode === 'countsOnly' ? ['name', 'amount'] : ['name', 'setUp', 'amount'];
      const hasFault = (timeline) =>
        kinds.some((kind) => countCues(timeline, timeline.segments[0], kind) !== 1);

      expect(listFaults(catalog.exercises, { voice, mode }, hasFault)).toEqual([]);
    });

    test('every repetition is counted at its start', () => {
      const hasFault = (timeline, { secondsPerRep }) =>
        listWorkSegments(timeline).some((segment) => {
          const counts = listCuesIn(timeline, segment).filter(({ kind }) => kind === 'count');
          return (
            counts.length * secondsPerRep !== segment.endSeconds - segment.startSeconds ||
            counts.some(
              ({ startSeconds }, index) =>
                startSeconds !== segment.startSeconds + index * secondsPerRep,
            )
          );
        });

      expect(listFaults(counted, { voice, mode }, hasFault)).toEqual([]);
    });

    test('she hears the side before each side of each set', () => {
      const hasFault = (timeline, { id }) =>
        timeline.segments
          .filter(({ kind }) => kind !== 'work' && kind !== 'closing')
          .some((segment) => {
            const sideCue = catalog.coach.getTexts(id).sideCues[segment.sideNumber - 1];
            return !listCuesIn(timeline, segment).some(({ text }) => text === sideCue);
          });

      expect(listFaults(twoSided, { voice, mode }, hasFault)).toEqual([]);
    });

    test('every timed set starts with words and ends with its exit', () => {
      const hasFault = (timeline) =>
        listWorkSegments(timeline).some((segment) => {
          const cues = listCuesIn(timeline, segment);
          return cues[0].startSeconds !== segment.startSeconds || cues.at(-1).kind !== 'exit';
        });

      expect(listFaults(timed, { voice, mode }, hasFault)).toEqual([]);
    });
  });

  test('every counted set has each phase cue and a form tip', () => {
    const hasFault = (timeline, { id }) =>
      listWorkSegments(timeline).some((segment) => {
        const texts = listCuesIn(timeline, segment).map(({ text }) => text);
        const hasPhases = catalog.coach
          .getTexts(id)
          .phases.every(({ text }) => texts.includes(text));
        return !hasPhases || countCues(timeline, segment, 'tip') === 0;
      });

    expect(listFaults(counted, { voice }, hasFault)).toEqual([]);
  });

  test('each breath cue starts within the breath that it names', () => {
    const hasFault = ({ cues, breaths }, { id }) =>
      cues
        .filter(({ kind }) => kind === 'breath')
        .some(({ startSeconds, text }) => {
          const { breath } = catalog.coach.getTexts(id).phases.find((phase) => phase.text === text);
          return breaths.findLast((other) => other.startSeconds <= startSeconds).phase !== breath;
        });

    expect(listFaults(catalog.exercises, { voice }, hasFault)).toEqual([]);
  });

  test('the easier option is offered once', () => {
    const hasFault = (timeline) => listTexts(timeline, 'easierOption').length !== 1;

    expect(listFaults(catalog.exercises, { voice }, hasFault)).toEqual([]);
  });
});
