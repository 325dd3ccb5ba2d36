import { catalog } from '@/catalog/catalog';
import { getVideoKey } from '@/catalog/downloadKeys';
import { buildLessonScript } from '@/engines/lessons/lessonScript';
import type { Runtime } from '@/stores/runtime';
import { createTrackSession, type TrackSession } from '@/stores/track/trackSession';
import type { Lesson } from '@/types/lessons';

import { answerLessonOffer, finishLesson } from './lessonActions';

/** Plays `lesson`, and ticks it when its track ends, on a locked phone too. */
export function createLessonSession(runtime: Runtime, lesson: Lesson): TrackSession {
  const exerciseIds = [...new Set(lesson.parts.map((part) => part.exerciseId))];
  const track = createTrackSession(runtime, {
    title: lesson.title,
    script: buildLessonScript(lesson, runtime.records.getState().coach.voice, catalog),
    listVideoKeys: (themeName) =>
      exerciseIds.map((id) => getVideoKey(catalog.getExercise(id), themeName)),
  });
  track.store.subscribe(({ phase }) => {
    if (phase === 'ended') finishLesson(runtime, lesson.id);
  });

  return {
    ...track,
    open() {
      answerLessonOffer(runtime);
      return track.open();
    },
  };
}
