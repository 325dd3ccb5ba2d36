import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { CAUTIONS } from '@/types/catalog';
import { createUser, listIds } from '@dev/testing/programmeFixtures';

import { getChallengeWorkout } from '../challengeWorkout';

const cases = catalog.challenges.flatMap((challenge) =>
  CAUTIONS.map((caution) => {
    const user = createUser({ level: 'new' }, { cautions: [caution] });
    return {
      name: `${challenge.id} with the ${caution} caution`,
      firstDay: getChallengeWorkout(challenge, 1, user),
      finale: getChallengeWorkout(challenge, 28, user),
    };
  }),
);

test('with any one caution, the finale is longer than day 1', () => {
  const getSeconds = (exercises) => getWorkoutSeconds(exercises, catalog, 'normal');

  const failures = cases.filter(
    ({ firstDay, finale }) => getSeconds(finale) <= getSeconds(firstDay),
  );

  expect(failures.map(({ name }) => name)).toEqual([]);
});

test('with any one caution, the finale has a main exercise that day 1 lacks', () => {
  const failures = cases.filter(({ firstDay, finale }) =>
    listIds(finale).every(
      (id) => catalog.getExercise(id).role !== 'main' || listIds(firstDay).includes(id),
    ),
  );

  expect(failures.map(({ name }) => name)).toEqual([]);
});
