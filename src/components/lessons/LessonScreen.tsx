import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { catalog } from '@/catalog/catalog';
import { LESSONS } from '@/catalog/lessons';
import { usePlayerLayout } from '@/components/player/usePlayerLayout';
import { TrackScreen } from '@/components/track/TrackScreen';
import { useTrackSession } from '@/components/track/useTrackSession';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getLessonSeconds, getLineAt, listLessonLines } from '@/engines/lessons/lessonScript';
import { useRuntime } from '@/hooks/useRuntime';
import { createLessonSession } from '@/stores/lessons/lessonSession';
import type { TrackSession } from '@/stores/track/trackSession';
import { spacing } from '@/theme';
import type { Lesson } from '@/types/lessons';

import { LessonDoneScreen } from './LessonDoneScreen';

const PAUSE_BUTTON_SIZE = 64;
/** Tall enough for the longest line, so that the video keeps its size. */
const CAPTION_HEIGHTS = { regular: 112, compact: 72 };

function LessonProgress({
  session,
  lesson,
}: {
  session: TrackSession;
  lesson: Lesson;
}): ReactElement {
  const seconds = useStore(session.store, (state) => Math.floor(state.positionSeconds));
  return <ProgressBar label="Lesson progress" value={seconds} max={getLessonSeconds(lesson)} />;
}

export function LessonScreen({ lesson }: { lesson: Lesson }): ReactElement {
  const runtime = useRuntime();
  const session = useTrackSession(() => createLessonSession(runtime, lesson));
  const lines = listLessonLines(lesson);
  const line = useStore(session.store, (state) => getLineAt(lines, state.positionSeconds));
  const isPlaying = useStore(session.store, (state) => state.isPlaying);
  const hasEnded = useStore(session.store, (state) => state.phase === 'ended');
  const { isCompact } = usePlayerLayout();
  const lineIndex = lines.indexOf(line);
  const previousLine = lines[lineIndex - 1] ?? line;
  const nextLine = lines[lineIndex + 1];

  if (hasEnded) return <LessonDoneScreen lesson={lesson} />;
  return (
    <TrackScreen
      session={session}
      overline={`Lesson ${LESSONS.indexOf(lesson) + 1} of ${LESSONS.length}`}
      title={lesson.title}
      exercise={catalog.getExercise(line.exerciseId)}
      wording="lesson"
      resumeTitle="Carry on"
      onResume={session.play}
    >
      <View
        style={[styles.caption, { minHeight: CAPTION_HEIGHTS[isCompact ? 'compact' : 'regular'] }]}
      >
        <Text variant={isCompact ? 'title' : 'cue'} align="center">
          {line.text}
        </Text>
      </View>
      <LessonProgress session={session} lesson={lesson} />
      <View style={styles.controls}>
        <IconButton
          icon="play-skip-back"
          label="Previous"
          onPress={() => session.seek(previousLine.startSeconds)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="primary"
          size={PAUSE_BUTTON_SIZE}
          onPress={isPlaying ? session.pause : session.play}
        />
        <IconButton
          icon="play-skip-forward"
          label="Skip"
          isDisabled={!nextLine}
          onPress={() => nextLine && session.seek(nextLine.startSeconds)}
        />
      </View>
    </TrackScreen>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xs,
  },
});
