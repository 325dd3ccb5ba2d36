import type { RecordsState } from '@/stores/records/recordsStore';
import type { Runtime } from '@/stores/runtime';

/** A user with this many completed workouts is not new. */
const SETTLED_WORKOUT_COUNT = 3;

export function isLessonOfferDue({ lessons, summary }: RecordsState): boolean {
  return !lessons.isOfferAnswered && summary.completedWorkoutCount < SETTLED_WORKOUT_COUNT;
}

export function answerLessonOffer({ records }: Runtime): void {
  const { lessons } = records.getState();
  if (!lessons.isOfferAnswered) records.save({ lessons: { ...lessons, isOfferAnswered: true } });
}

export function finishLesson({ records }: Runtime, lessonId: string): void {
  const { lessons } = records.getState();
  if (lessons.finishedIds.includes(lessonId)) return;
  records.save({ lessons: { ...lessons, finishedIds: [...lessons.finishedIds, lessonId] } });
}
