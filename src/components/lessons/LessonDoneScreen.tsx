import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LESSONS } from '@/catalog/lessons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import type { Lesson } from '@/types/lessons';

export function LessonDoneScreen({ lesson }: { lesson: Lesson }): ReactElement {
  const nextLesson = LESSONS[LESSONS.indexOf(lesson) + 1];
  return (
    <Screen
      footer={
        <>
          <Button title="Done" onPress={goBack} />
          {nextLesson && (
            <Button
              title={`Next lesson: ${nextLesson.title}`}
              variant="link"
              onPress={() => router.replace(`/lesson/${nextLesson.id}`)}
            />
          )}
        </>
      }
    >
      <EmptyState
        pictureExerciseId={lesson.coverExerciseId}
        title={`${lesson.title}, done`}
        text="Take it with you into your next workout. The lessons stay under Classes."
      />
    </Screen>
  );
}
