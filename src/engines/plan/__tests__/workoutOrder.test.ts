import { catalog } from '@/catalog/catalog';

import { createSlot } from '../slots';
import { orderSlots } from '../workoutOrder';

test("main exercises lead from the warm-up's position to the cool-down's", () => {
  const slots = ['bridge', 'bird-dog', 'cat-cow', 'knee-sways'].map((id) =>
    createSlot(catalog.getExercise(id)),
  );

  const orderedIds = orderSlots(slots, catalog).map((slot) => slot.exercise.id);

  expect(orderedIds).toEqual(['cat-cow', 'bird-dog', 'bridge', 'knee-sways']);
});
