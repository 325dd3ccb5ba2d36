import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LESSONS } from '@/catalog/lessons';
import { OfferRow } from '@/components/home/OfferRow';
import { isLessonOfferDue } from '@/engines/lessons/lessonOffer';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { answerLessonOffer } from '@/stores/lessons/lessonActions';

export function LessonOffer(): ReactElement | null {
  const runtime = useRuntime();
  const isDue = useRecords(isLessonOfferDue);
  const [lesson] = LESSONS;
  if (!isDue || !lesson) return null;
  return (
    <OfferRow
      exerciseId={lesson.coverExerciseId}
      title="Learn the breath"
      description="A first lesson, 3 min"
      onPress={() => router.navigate(`/lesson/${lesson.id}`)}
      declineLabel="No lesson, thanks"
      onDecline={() => answerLessonOffer(runtime)}
    />
  );
}
