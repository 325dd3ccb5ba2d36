import { createLine, createSpeaker } from '@/engines/script/line';
import { addLine, createSchedule } from '@/engines/script/schedule';
import { createScript, type Script } from '@/engines/script/script';
import type { Catalog } from '@/types/catalogInterface';
import type { CoachVoice } from '@/types/coach';
import type { Lesson } from '@/types/lessons';

export interface LessonLine {
  text: string;
  exerciseId: string;
  startSeconds: number;
}

export function getLessonSeconds({ parts }: Lesson): number {
  return parts.flatMap((part) => part.lines).reduce((sum, line) => sum + line.seconds, 0);
}

/** A line starts at the same time in every voice. */
export function listLessonLines({ parts }: Lesson): LessonLine[] {
  const lessonLines: LessonLine[] = [];
  let startSeconds = 0;
  for (const { exerciseId, lines } of parts) {
    for (const { text, seconds } of lines) {
      lessonLines.push({ text, exerciseId, startSeconds });
      startSeconds += seconds;
    }
  }
  return lessonLines;
}

/** Returns the latest line that has started. It stays until the next, so that it can be read. */
export function getLineAt(lines: readonly LessonLine[], positionSeconds: number): LessonLine {
  const line = lines.findLast(({ startSeconds }) => startSeconds <= positionSeconds);
  if (!line) throw new Error(`positionSeconds must be at least 0, received ${positionSeconds}`);
  return line;
}

export function buildLessonScript(lesson: Lesson, voice: CoachVoice, catalog: Catalog): Script {
  const speaker = createSpeaker(catalog.coach, voice);
  const schedule = createSchedule(speaker, {
    startSeconds: 0,
    endSeconds: getLessonSeconds(lesson),
  });
  for (const { text, startSeconds } of listLessonLines(lesson)) {
    addLine(schedule, createLine(speaker, 'lesson', text), startSeconds);
  }
  return createScript(voice, schedule.cues, schedule.endSeconds);
}
