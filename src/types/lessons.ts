import { z } from 'zod/v3';

import { idSchema } from './primitives';

interface LessonPart {
  /** The exercise whose demonstration is shown. */
  exerciseId: string;
  /** `seconds` is the time from the start of a line to the start of the next. */
  lines: { text: string; seconds: number }[];
}

export interface Lesson {
  id: string;
  title: string;
  coverExerciseId: string;
  parts: LessonPart[];
}

export const lessonProgressSchema = z.object({
  finishedIds: z.array(idSchema),
  /** True once she has opened a lesson or declined Home's offer of the first. */
  isOfferAnswered: z.boolean(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export const DEFAULT_LESSON_PROGRESS: LessonProgress = { finishedIds: [], isOfferAnswered: false };
