import type { Runtime } from '@/stores/runtime';

export function answerLessonOffer({ records }: Runtime): void {
  const { lessons } = records.getState();
  if (!lessons.isOfferAnswered) records.save({ lessons: { ...lessons, isOfferAnswered: true } });
}

export function finishLesson({ records }: Runtime, lessonId: string): void {
  const { lessons } = records.getState();
  if (lessons.finishedIds.includes(lessonId)) return;
  records.save({ lessons: { ...lessons, finishedIds: [...lessons.finishedIds, lessonId] } });
}
