import { buildTestTimeline, createExercise, listTexts } from '@dev/testing/scriptFixtures';

describe('the opening', () => {
  test('names no areas when the workout has no exercise for one of them', () => {
    const exercises = ['pelvic-tilts', 'bridge', 'frog-bridge'].map((id) => createExercise(id, 8));
    const opening = { kind: 'plan', areas: ['glutes', 'arms'] };

    expect(listTexts(buildTestTimeline(exercises, { opening }), 'opening')).toEqual([
      'Two minutes.',
    ]);
  });
});
