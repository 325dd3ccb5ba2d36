import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LESSONS } from '@/catalog/lessons';
import { LessonScreen } from '@/components/lessons/LessonScreen';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';

export default function LessonRoute(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const lesson = LESSONS.find(({ id }) => id === lessonId);

  if (!lesson) return <NotFoundScreen subject="lesson" />;
  return (
    <EntitlementGate>
      <LessonScreen key={lesson.id} lesson={lesson} />
    </EntitlementGate>
  );
}
