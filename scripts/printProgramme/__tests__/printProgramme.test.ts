import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';

import { formatProgramme } from '../formatProgramme';
import { OptionError, parseOptions } from '../options';
import { runProgramme } from '../runProgramme';

const ARGUMENTS =
  '--goal back --areas back,posture --level new --per-week 3 --minutes 10 --rating justRight';

function parseArguments(extra: string) {
  return parseOptions(`${ARGUMENTS} ${extra}`.trim().split(' '));
}

function printProgramme(extra = '') {
  const options = parseArguments(extra);
  return formatProgramme(runProgramme(options), options);
}

describe('print:programme', () => {
  it('prints every workout, and whether the target is reached', () => {
    const text = printProgramme();

    expect(text.match(/^Workout \d+: /gm)).toHaveLength(30);
    expect(text).toMatch(/Target: Swimming, reached\.$/);
  });

  it("prints one workout's spoken script with times, which draws on her history", () => {
    const text = printProgramme('--script 6');

    expect(text.match(/^Workout \d+/gm)).toEqual(['Workout 6']);
    expect(text).toMatch(/^ 0:00\.\d {2}Ten minutes/m);
    expect(text).toMatch(/You began with/);
  });

  describe('--json', () => {
    const workouts = JSON.parse(printProgramme('--json --cautions lowerBack,wrists'));

    it('has the duration, exercises and cues of each workout', () => {
      const [{ exercises, cues }] = workouts;

      expect(workouts).toHaveLength(30);
      expect(workouts[0]).toEqual({
        durationSeconds: getWorkoutSeconds(exercises, catalog, 'normal'),
        exercises,
        cues,
      });
      expect(Object.keys(exercises[0])).toEqual(['exerciseId', 'amount', 'sets']);
      expect(Object.keys(cues[1])).toEqual(['startSeconds', 'endSeconds', 'text', 'exerciseId']);
    });

    it('has only cues that are spoken', () => {
      const cues = workouts.flatMap((workout) => workout.cues);

      expect(cues.filter((cue) => cue.text === '' || cue.endSeconds <= cue.startSeconds)).toEqual(
        [],
      );
    });

    it('follows the cautions', () => {
      const cautions = workouts
        .flatMap((workout) => workout.exercises)
        .flatMap(({ exerciseId }) => catalog.getExercise(exerciseId).cautions);

      expect(cautions.filter((caution) => ['lowerBack', 'wrists'].includes(caution))).toEqual([]);
    });
  });

  it.each([
    ['--goal arms', '--goal'],
    ['--areas back,hips', '--areas'],
    ['--per-week 7', '--per-week'],
    ['--minutes 12', '--minutes'],
    ['--minutes', '--minutes'],
    ['--level expert', '--level'],
    ['--rating good', '--rating'],
    ['--cautions hips', '--cautions'],
    ['--script 31', '--script'],
    ['--script -1', '--script'],
    ['--colour', '--colour'],
  ])('refuses %s with one line that names %s', (extra, name) => {
    expect(() => parseArguments(extra)).toThrow(OptionError);
    expect(() => parseArguments(extra)).toThrow(new RegExp(`^[^\\n]*${name}[^\\n]*$`));
  });

  it('names an option that is missing', () => {
    expect(() => parseOptions(['--goal', 'back'])).toThrow(/^--areas/);
  });
});
