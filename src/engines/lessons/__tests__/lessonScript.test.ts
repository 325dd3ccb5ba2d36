import { catalog } from '@/catalog/catalog';
import { LESSONS } from '@/catalog/lessons';
import { COACH_VOICES } from '@/types/coach';

import { buildLessonScript, getLessonSeconds, listLessonLines } from '../lessonScript';

describe.each(LESSONS)('the lesson $title', (lesson) => {
  test('lasts three minutes', () => {
    expect(getLessonSeconds(lesson)).toBe(180);
  });

  test('shows only exercises that no caution excludes', () => {
    const exerciseIds = [lesson.coverExerciseId, ...lesson.parts.map((part) => part.exerciseId)];

    expect(exerciseIds.flatMap((id) => catalog.getExercise(id).cautions)).toEqual([]);
  });

  test.each(COACH_VOICES)('has every line spoken on time by the %s voice', (voice) => {
    const { cues } = buildLessonScript(lesson, voice, catalog);

    expect(cues).toMatchObject(
      listLessonLines(lesson).map(({ text, startSeconds }) => ({ text, startSeconds })),
    );
  });
});
