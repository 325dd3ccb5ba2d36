import { catalog } from '@/catalog/catalog';

import { createSampleStore, createVersion1Store, readAfterLaunch } from './sampleRecords';
import shippedIds from './samples/shipped-ids.json';

const SAMPLE = readAfterLaunch(createSampleStore());

describe('an id that the catalog lacks', () => {
  function renameId(store, id) {
    for (const key of store.listKeys())
      store.set(key, store.get(key).replaceAll(`"${id}"`, '"retired"'));
    return store;
  }

  it.each([createSampleStore, createVersion1Store])(
    'case 52: removes only that exercise from history',
    (createStore) => {
      const { weeks, summary } = readAfterLaunch(renameId(createStore(), 'glute-squeeze'));

      expect(weeks[0].workouts[0].finishedExerciseIds).toEqual(['bridge', 'figure-four-stretch']);
      expect(summary).toMatchObject({ activeDayCount: 4, completedWorkoutCount: 2 });
    },
  );

  it('case 52: keeps the plan, with a next workout of known exercises', () => {
    const { exerciseId } = SAMPLE.plan.nextWorkout.exercises[1];

    const { plan } = readAfterLaunch(renameId(createSampleStore(), exerciseId));

    expect(plan.id).toBe(SAMPLE.plan.id);
    expect(JSON.stringify(plan)).not.toContain('retired');
  });

  it("case 52: removes an unknown challenge's enrollment, and keeps its active days", () => {
    const { enrollments, summary } = readAfterLaunch(
      renameId(createSampleStore(), 'wake-up-your-glutes'),
    );

    expect(enrollments).toMatchObject([{ challengeId: 'stand-taller' }]);
    expect(summary.activeDayCount).toBe(4);
  });

  // Add a new id to the sample. Never remove one: users' history names it.
  it('case 52: the catalog has exactly the ids that have shipped', () => {
    expect({
      exercises: catalog.exercises.map(({ id }) => id).sort(),
      challenges: catalog.challenges.map(({ id }) => id).sort(),
    }).toEqual(shippedIds);
  });
});
