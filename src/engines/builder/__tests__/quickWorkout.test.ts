import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { AREAS } from '@/types/catalog';
import { playProgramme } from '@dev/testing/playProgramme';
import { createUser, listIds } from '@dev/testing/programmeFixtures';

import { buildQuickWorkout, hasQuickVersion } from '../quickWorkout';

describe('the 5-minute version', () => {
  const versions = [['belly'], ['glutes', 'thighs'], [...AREAS]]
    .flatMap(
      (areas) => playProgramme(createUser({ areas, sessionMinutes: 15 }), ['justRight']).states,
    )
    .map(({ plan: { nextWorkout }, user }) => ({
      full: nextWorkout,
      quick: buildQuickWorkout(nextWorkout.exercises, [nextWorkout.newExerciseId], user),
      user,
    }));

  it("has one set each of the full workout's exercises, and no others", () => {
    const others = versions.flatMap(({ full, quick }) =>
      quick.filter((item) => item.sets > 1 || !listIds(full.exercises).includes(item.exerciseId)),
    );

    expect(others).toEqual([]);
  });

  it('lasts four to five minutes', () => {
    const durations = versions.map(({ quick }) => getWorkoutSeconds(quick, catalog, 'normal'));

    expect(durations.filter((seconds) => Math.round(seconds / 60) < 4 || seconds > 300)).toEqual(
      [],
    );
  });

  it('keeps the announced exercise', () => {
    const missingIds = versions.flatMap(({ full, quick }) =>
      !full.newExerciseId || listIds(quick).includes(full.newExerciseId) ? [] : full.newExerciseId,
    );

    expect(missingIds).toEqual([]);
  });

  it('is offered for the full workout, and not for itself', () => {
    const [{ full, quick, user }] = versions;

    expect([hasQuickVersion(full.exercises, user), hasQuickVersion(quick, user)]).toEqual([
      true,
      false,
    ]);
  });
});
