import { catalog } from '@/catalog/catalog';

import { fitWorkout } from '../fitWorkout';
import { createContext } from './planFixtures';

/** Fits three sets of each exercise into 10 minutes. Earlier exercises have a lower priority. */
function listFittedIds(exerciseIds, areas) {
  const slots = exerciseIds.map((id, priority) => ({
    exercise: catalog.getExercise(id),
    sets: 3,
    priority,
  }));
  return fitWorkout(slots, [], createContext({ areas })).map((slot) => slot.exercise.id);
}

describe('fitWorkout', () => {
  it('keeps the only exercise of an area, despite its lowest priority', () => {
    const exerciseIds = ['triceps-floor-press', 'bridge', 'bridge-hold', 'frog-bridge', 'clam'];

    expect(listFittedIds(exerciseIds, ['arms', 'glutes'])).toContain('triceps-floor-press');
  });

  it('drops extra sets rather than leave fewer than three main exercises', () => {
    const exerciseIds = ['clam', 'side-lying-leg-lift', 'side-lying-leg-circles'];

    expect(listFittedIds(exerciseIds, ['glutes'])).toEqual(exerciseIds);
  });
});
