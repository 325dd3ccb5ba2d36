import { createRandom } from '@dev/testing/seededRandom';
import { measureProgramme } from '@dev/testing/sweep/measureProgramme';
import { SWEEP_CASES } from '@dev/testing/sweep/sweepCases';
import { evaluateTarget, TARGETS } from '@dev/testing/sweep/targets';

const random = createRandom(7);

/** The medians for one area need every set of answers, each with one of its rating patterns. */
const oneAreaCases = SWEEP_CASES.filter(({ user }) => user.answers.areas.length === 1);
const patternCases = oneAreaCases.filter(({ user }) => user.preferences.cautions.length === 0);
const answerSets = new Set(patternCases.map(({ user }) => JSON.stringify(user.answers)));
const SAMPLE = [
  ...[...answerSets].map((answers) =>
    random.pickOne(patternCases.filter(({ user }) => JSON.stringify(user.answers) === answers)),
  ),
  ...random.pickSome(
    oneAreaCases.filter(({ user }) => user.preferences.cautions.join() === 'lowerBack'),
    0.15,
  ),
  ...random.pickSome(SWEEP_CASES, 0.008),
];

describe('a seeded sample of the sweep', () => {
  const programmes = SAMPLE.map(measureProgramme);

  it.each(TARGETS)('meets the target: $name', (target) => {
    expect(evaluateTarget(target, programmes)).toMatchObject({ isMet: true });
  });
});
