import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { catalog } from '@/catalog/catalog';
import { isBundledClip } from '@/catalog/coachCatalog';
import { getClipKey } from '@/engines/script/mediaKeys';
import type { TimelineRequest } from '@/engines/script/request';
import type { Script } from '@/engines/script/script';
import { composeTrack } from '@/engines/track/composeTrack';
import { buildTimeline } from '@/engines/workout/timeline';
import { AREAS } from '@/types/catalog';
import type { CoachVoice } from '@/types/coach';
import type { PlanAnswers } from '@/types/profile';

import { createTestPlan, createUser } from './programmeFixtures';

const ROOT_DIRECTORY = join(__dirname, '../..');

export const LONGEST_WORKOUT_ANSWERS: Partial<PlanAnswers> = {
  areas: [...AREAS],
  sessionMinutes: 20,
};

/** Reads a real clip, bundled or not. */
export function readClipFile(clipId: string, voice: CoachVoice) {
  const directory = isBundledClip(clipId) ? 'assets/voice' : 'server/media';
  return readFileSync(`${ROOT_DIRECTORY}/${directory}/${getClipKey(clipId, voice)}`);
}

/** Returns the request for a new user's first workout, in which the coach says the most. */
export function createFirstRequest(
  answers: Partial<PlanAnswers>,
  changes: Partial<TimelineRequest> = {},
): TimelineRequest {
  const user = createUser(answers);
  return {
    exercises: createTestPlan(user).nextWorkout.exercises,
    pace: 'normal',
    mode: 'full',
    voice: 'female',
    history: {},
    opening: { kind: 'plan', areas: user.answers.areas },
    missingExerciseCount: 0,
    ...changes,
  };
}

function composeFile(script: Script) {
  const clips = new Map(
    script.clipIds.map((clipId) => [clipId, readClipFile(clipId, script.voice)]),
  );
  return composeTrack(script, clips).file;
}

/** Composes a 20-minute workout from the real clips. */
export function composeLongestTrack(changes: Partial<TimelineRequest>) {
  const timeline = buildTimeline(createFirstRequest(LONGEST_WORKOUT_ANSWERS, changes), catalog);
  return { timeline, file: composeFile(timeline) };
}
